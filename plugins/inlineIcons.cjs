// @mdi/js is one 2.7 MB module of MaterialCommunityIcons. This writes in only the glyphs that a file imports.
const glyphs = require('@mdi/js')

module.exports = ({ types }) => ({
  name: 'inline-icons',
  visitor: {
    Program (program) {
      for (const statement of program.get('body')) {
        if (!statement.isImportDeclaration() || statement.node.source.value !== '@mdi/js') continue
        for (const { imported, local } of statement.node.specifiers) {
          if (!glyphs[imported.name]) throw statement.buildCodeFrameError(`There is no icon named ${imported.name}.`)
          for (const use of program.scope.getBinding(local.name).referencePaths) {
            use.replaceWith(types.stringLiteral(glyphs[imported.name]))
          }
        }
        statement.remove()
      }
    }
  }
})
