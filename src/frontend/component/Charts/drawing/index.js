export { Bars } from './Bars.jsx'
export { Lines } from './Lines.jsx'
export { Ring } from './Ring.jsx'
