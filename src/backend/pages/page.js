// The frame of the pages that the app stores link to. They need no script, no sign-in and no built app.
import { escapeHtml } from '../../shared/text.js'

const STYLE = `
  :root { color-scheme: light dark; --page: #E3E7E8; --bar: #242F5C; --text: #2B2D2C; --primary: #242F5C }
  @media (prefers-color-scheme: dark) { :root { --page: #242F5C; --bar: #171F42; --text: #E3E7E8; --primary: #E3E7E8 } }
  body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.5 system-ui, sans-serif; overflow-wrap: break-word }
  header { background: var(--bar); color: #FFFFFF }
  h1, main, nav { max-width: 36rem; margin: 0 auto; padding: 12px 16px }
  h1 { font-size: 1.25rem }
  h2 { margin: 24px 0 8px; font-size: 1.1rem }
  h2, a { color: var(--primary) }
  ul, ol { padding-left: 24px }
  li { margin: 6px 0 }
  nav a { display: inline-block; padding: 12px 16px 12px 0 }`

const contactOf = operatorContact => operatorContact
  ? `<p>Write to whoever runs this copy of Ahon: <strong>${escapeHtml(operatorContact)}</strong></p>`
  : '<p>Whoever runs this copy of Ahon has not given a contact yet.</p>'

/** `body` is HTML of our own. */
export const page = ({ title, body, operatorContact }) => `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <link rel="icon" href="/icon.svg">
  <style>${STYLE}</style>
</head>
<body>
  <header><h1>${title}</h1></header>
  <main>
    ${body}
    <h2>Contact</h2>
    ${contactOf(operatorContact)}
  </main>
  <nav><a href="/">Open Ahon</a> <a href="/privacy">Privacy</a> <a href="/delete-account">Delete your account</a></nav>
</body>
</html>
`
