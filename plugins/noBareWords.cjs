// An ESLint rule: words that a person would read must go through a catalogue.
// Lingui's own rule cannot tell this project's `{ id, message }` objects, codes and SQL from sentences.
const SENTENCE = /(?:^|[\s(“"])(?:[A-Z][a-z’']+(?![A-Za-z\d_/-])|[a-z’']{2,} [a-z’']{2,}(?![\w=(/-]))/
const ANY_WORD = /[A-Za-z]{2}/
const SHOWN_PROPS = /^(?:aria-label|accessibilityLabel|title|subtitle|message|hint|placeholder|caption|label|\w+Label)$/
const MACROS = ['t', 'msg', 'plural', 'select', 'selectOrdinal']
const TAKE_NO_WORDS = ['goTo', 'navigate', 'popTo', 'replace', 'open', 'require', 'logFault', 'SetupError', 'RegExp', 'sql', 'format', 'get', 'set', 'setHeader']
const NAME_PROPS = ['name', 'screen', 'initialRouteName', 'key', 'testID', 'id']
const NAME = /^(?:Ahon|Google|GCash|Maya|Backspace|System|Roboto(?:\.ttf)?|Bearer 0|borrower)$/

const nameOf = node => node?.name ?? node?.property?.name ?? node?.value
const hasId = object => object.properties.some(property => nameOf(property.key) === 'id')

function isExempt (node, child) {
  switch (node.type) {
    case 'ImportDeclaration': case 'ImportExpression': case 'ExportNamedDeclaration': case 'ExportAllDeclaration':
      return child === node.source
    case 'TaggedTemplateExpression':
      return true
    case 'CallExpression': case 'NewExpression':
      return nameOf(node.callee.object) === 'console' || MACROS.includes(nameOf(node.callee)) ||
        (TAKE_NO_WORDS.includes(nameOf(node.callee)) && node.arguments[0] === child)
    case 'Property':
      return child === node.key || (nameOf(node.key) === 'message' && hasId(node.parent))
    default:
      return false
  }
}

function isInExemptPlace (node) {
  for (let child = node; child.parent; child = child.parent) {
    if (isExempt(child.parent, child)) return true
  }
  return false
}

/** The prop or field that a text is the value of. */
const holderOf = ({ parent }) => (parent.type === 'JSXExpressionContainer' ? holderOf(parent) : nameOf(parent.name ?? parent.key))

module.exports = {
  meta: { type: 'problem', messages: { bare: 'Put "{{text}}" in the catalogues.' } },
  create (context) {
    function check (node, rawText) {
      const text = rawText.trim()
      const holder = holderOf(node)
      const isShown = node.type === 'JSXText' || SHOWN_PROPS.test(holder)
      if (!(isShown ? ANY_WORD : SENTENCE).test(text) || NAME.test(text)) return
      const isOneWord = !text.includes(' ')
      const isCode = NAME_PROPS.includes(holder) || ['BinaryExpression', 'ArrayExpression', 'SwitchCase'].includes(node.parent.type)
      if ((isOneWord && isCode) || isInExemptPlace(node)) return
      context.report({ node, messageId: 'bare', data: { text: text.slice(0, 60) } })
    }
    return {
      JSXText: node => check(node, node.value),
      Literal: node => typeof node.value === 'string' && check(node, node.value),
      TemplateLiteral: node => check(node, node.quasis.map(part => part.value.cooked).join('0'))
    }
  }
}
