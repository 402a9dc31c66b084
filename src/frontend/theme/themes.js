import { icons } from './icons.js'
import { radius, sizes, space, type } from './sizes.js'

const NAVY = '#242F5C'
const PALE = '#E3E7E8'
const BADGE = { badge: '#C62F0A', onBadge: '#FFFFFF' }
const inBothModes = { icons, radius, sizes, space, type }

export const lightTheme = {
  ...inBothModes,
  dark: false,
  colors: {
    background: PALE,
    bar: NAVY,
    onBar: PALE,
    ...BADGE,
    card: '#F7F9F9',
    panel: '#D9DBDC',
    line: '#C3C8CE',
    primary: NAVY,
    onPrimary: '#F7F9F9',
    filledField: NAVY,
    text: '#2B2D2C',
    muted: '#4F5668',
    out: '#A3221B',
    in: '#0D5AA7',
    outFill: '#FF5722',
    inFill: '#1E88E5',
    good: '#1B5E20',
    warning: '#744600',
    danger: '#A3221B',
    mutedSurface: '#D9DBDC',
    inSurface: '#D5E5F6',
    goodSurface: '#D7EBD8',
    warningSurface: '#FAEBC8',
    dangerSurface: '#FAE0DB',
    backdrop: 'rgba(23, 31, 66, 0.6)',
    series: [NAVY, '#FF5722', '#1E88E5', '#2E8B57', '#C98A00', '#8E5BB5', '#00838F', '#8A8F9C']
  }
}

export const darkTheme = {
  ...inBothModes,
  dark: true,
  colors: {
    background: NAVY,
    bar: '#171F42',
    onBar: PALE,
    ...BADGE,
    card: '#34448B',
    panel: '#232B5D',
    line: '#5463A6',
    primary: PALE,
    onPrimary: NAVY,
    filledField: '#171F42',
    text: PALE,
    muted: '#C5CCE2',
    out: '#FFAB91',
    in: '#90CAF9',
    outFill: '#FF8A65',
    inFill: '#64B5F6',
    good: '#A5D6A7',
    warning: '#FFD180',
    danger: '#FFAB91',
    mutedSurface: '#1A2248',
    inSurface: '#1B3A6B',
    goodSurface: '#1C4436',
    warningSurface: '#4D3B1A',
    dangerSurface: '#5A2430',
    backdrop: 'rgba(6, 9, 24, 0.72)',
    series: [PALE, '#FF8A65', '#64B5F6', '#81C784', '#FFD54F', '#CE93D8', '#4DD0E1', '#A0A7BD']
  }
}

/** For whatever sits on a navy bar or card, in either mode. */
export const navyTheme = { ...darkTheme, colors: { ...darkTheme.colors, panel: '#46559B', mutedSurface: '#34448B' } }
