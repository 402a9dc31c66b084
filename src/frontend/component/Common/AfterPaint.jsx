import { useAfterPaint } from '../../hooks/useAfterPaint.js'

/** Holds back what lies below the fold until the top of the screen has been drawn. */
export const AfterPaint = ({ placeholder = null, children }) => (useAfterPaint(true, false) ? children : placeholder)
