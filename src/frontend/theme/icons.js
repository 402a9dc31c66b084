import {
  mdiAlertCircleOutline, mdiArrowLeft, mdiCheck, mdiCheckCircleOutline, mdiChevronDown, mdiChevronLeft, mdiChevronRight,
  mdiChevronUp, mdiClose, mdiDeleteOutline, mdiDotsVertical, mdiFilterVariant, mdiInformationOutline, mdiMagnify, mdiMenu,
  mdiPencilOutline, mdiPlus, mdiWifiOff
} from '@mdi/js'

/** The icons that mean the same on every screen. */
export const icons = {
  add: mdiPlus,
  alert: mdiAlertCircleOutline,
  back: mdiArrowLeft,
  check: mdiCheck,
  close: mdiClose,
  delete: mdiDeleteOutline,
  done: mdiCheckCircleOutline,
  edit: mdiPencilOutline,
  filter: mdiFilterVariant,
  fold: mdiChevronUp,
  info: mdiInformationOutline,
  menu: mdiMenu,
  more: mdiDotsVertical,
  next: mdiChevronRight,
  offline: mdiWifiOff,
  previous: mdiChevronLeft,
  search: mdiMagnify,
  unfold: mdiChevronDown
}
