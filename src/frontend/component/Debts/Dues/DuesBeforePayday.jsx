export { default } from '../../Payday/PaydayPlan.jsx'
