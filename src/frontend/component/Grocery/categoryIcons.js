import { mdiBabyBottleOutline, mdiBagPersonalOutline, mdiBottleTonicOutline, mdiBroom, mdiFoodDrumstickOutline, mdiToothbrushPaste } from '@mdi/js'

export const CATEGORY_ICONS = {
  food: mdiFoodDrumstickOutline,
  pantry: mdiBottleTonicOutline,
  household: mdiBroom,
  personal_care: mdiToothbrushPaste,
  baby_kids: mdiBabyBottleOutline,
  baon: mdiBagPersonalOutline
}
