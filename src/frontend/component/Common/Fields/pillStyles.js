import { themedStyles } from '../../../styles/themedStyles.js'

export const usePillStyles = themedStyles(({ colors, dark, radius, sizes, space, type }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.card
  },
  filled: { backgroundColor: colors.filledField, borderColor: dark ? colors.line : colors.filledField },
  focused: { borderColor: colors.inFill },
  invalid: { borderColor: colors.outFill },
  select: { minHeight: sizes.touch + 4, paddingVertical: space.xs, paddingRight: space.md },
  long: { borderRadius: radius.card },
  box: { flex: 1, minWidth: 0, minHeight: sizes.touch, justifyContent: 'center', paddingLeft: 0, paddingRight: space.md },
  afterPrefix: { paddingLeft: 6 },
  // The pill's border shows the focus, in place of the browser's square outline.
  text: { fontSize: type.body.fontSize, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
  filledText: { color: colors.onBar },
  longText: { minHeight: 120, paddingVertical: space.md, lineHeight: type.body.lineHeight, textAlignVertical: 'top' }
}))
