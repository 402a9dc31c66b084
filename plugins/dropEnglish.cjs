// A built app takes its words from the catalogue in use. Lingui's macros leave their English out of a build,
// and this does the same for the `/* i18n */ { id, message }` objects that plain Node needs.

// The app also stores or prints these in English, whatever its language: reasons for moderators, and facts in letters.
const NEEDED_IN_ENGLISH = /^(forum\.reason|debts\.method|debts\.log)\./

const isMarked = node => node.leadingComments?.some(comment => comment.value.trim() === 'i18n')
const propertyOf = (node, name) => node.properties.find(property => property.key?.name === name)

module.exports = () => ({
  name: 'drop-english',
  visitor: {
    ObjectExpression ({ node }) {
      const message = isMarked(node) && propertyOf(node, 'message')
      if (!message || NEEDED_IN_ENGLISH.test(propertyOf(node, 'id').value.value)) return
      node.properties = node.properties.filter(property => property !== message)
    }
  }
})
