// The frame of the pages that the app stores link to. They need no script, no sign-in and no built app.
import { LANGUAGES } from '../../locales/languages.js'
import { escapeHtml } from '../../shared/text.js'

const STYLE = `
  :root { color-scheme: light dark; --page: #E3E7E8; --bar: #242F5C; --text: #2B2D2C; --primary: #242F5C }
  @media (prefers-color-scheme: dark) { :root { --page: #242F5C; --bar: #171F42; --text: #E3E7E8; --primary: #E3E7E8 } }
  body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.5 system-ui, sans-serif; overflow-wrap: break-word }
  header { background: var(--bar); color: #FFFFFF }
  header div, main, nav { max-width: 36rem; margin: 0 auto; padding: 12px 16px }
  header div { display: flex; align-items: center; gap: 16px; padding-block: 4px }
  header a { color: inherit; padding: 12px 0 }
  h1 { flex: 1; margin: 0; font-size: 1.25rem }
  h2 { margin: 24px 0 8px; font-size: 1.1rem }
  h2, a { color: var(--primary) }
  ul, ol { padding-left: 24px }
  li { margin: 6px 0 }
  nav a { display: inline-block; padding: 12px 16px 12px 0 }`

const FRAMES = {
  en: {
    contact: 'Contact',
    writeTo: 'Write to whoever runs this copy of Ahon:',
    noContact: 'Whoever runs this copy of Ahon has not given a contact yet.',
    open: 'Open Ahon',
    privacy: 'Privacy',
    deletion: 'Delete your account'
  },
  fil: {
    contact: 'Contact',
    writeTo: 'Sumulat sa nagpapatakbo ng kopyang ito ng Ahon:',
    noContact: 'Wala pang ibinibigay na contact ang nagpapatakbo ng kopyang ito ng Ahon.',
    open: 'Buksan ang Ahon',
    privacy: 'Privacy',
    deletion: 'Burahin ang account mo'
  }
}

export const PAGE_LANGUAGES = Object.keys(FRAMES)

const linkTo = language => `<a href="?lang=${language}" lang="${language}">${LANGUAGES[language].name}</a>`

/** `texts` holds `{ title, body }` for each language, as HTML of our own. */
export function page (texts, { language, operatorContact }) {
  const { title, body } = texts[language]
  const frame = FRAMES[language]
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <link rel="icon" href="/icon.svg">
  <style>${STYLE}</style>
</head>
<body>
  <header><div><h1>${title}</h1>${PAGE_LANGUAGES.filter(other => other !== language).map(linkTo).join('')}</div></header>
  <main>
    ${body}
    <h2>${frame.contact}</h2>
    <p>${operatorContact ? `${frame.writeTo} <strong>${escapeHtml(operatorContact)}</strong>` : frame.noContact}</p>
  </main>
  <nav>
    <a href="/">${frame.open}</a>
    <a href="/privacy?lang=${language}">${frame.privacy}</a>
    <a href="/delete-account?lang=${language}">${frame.deletion}</a>
  </nav>
</body>
</html>
`
}
