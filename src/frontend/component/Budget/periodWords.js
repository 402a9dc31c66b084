import { msg } from '@lingui/core/macro'

/** What the budget's screens say about each kind of period. */
export const PERIOD_WORDS = {
  week: {
    showBy: msg`By week`,
    room: msg`Room this week`,
    shortfall: msg`Shortfall this week`,
    dueNext: msg`Due next week`,
    roomChart: msg`Room over 6 weeks`
  },
  cutoff: {
    showBy: msg`By cutoff`,
    room: msg`Room this cutoff`,
    shortfall: msg`Shortfall this cutoff`,
    dueNext: msg`Due next cutoff`,
    roomChart: msg`Room over 6 cutoffs`
  },
  month: {
    showBy: msg`By month`,
    room: msg`Room this month`,
    shortfall: msg`Shortfall this month`,
    dueNext: msg`Due next month`,
    roomChart: msg`Room over 6 months`
  }
}
