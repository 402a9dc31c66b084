import Home from './Home.jsx'

export const homeScreens = [{ name: 'Home', path: '', getComponent: () => Home }]
