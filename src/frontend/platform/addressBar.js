// A phone has no address bar: the sign-in screen asks for local mode's code, and each sign-in starts on Home.
export const watchLinkCode = () => () => {}
export function forgetOpenPage () {}
