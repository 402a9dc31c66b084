// The rough size of everyday prices, which tells "5 kg bigas 260" (in all) from "5 kg bigas 52" (a kilo).
// It only chooses between two readings of a price that was typed, and never becomes one.
import { priceUnitOf } from '../units.js'

// In pesos, for the catalog's items by their first name.
const BY_ITEM = [
  { unit: 'kg', pesos: 55, items: ['Bigas', 'Malagkit', 'Sayote', 'Kalabasa', 'Upo', 'Kamote', 'Papaya', 'Pakwan', 'Saba', 'Harina'] },
  { unit: 'kg', pesos: 85, items: ['Asukal', 'Asukal na pula', 'Saging', 'Talong'] },
  { unit: 'kg', pesos: 200, items: ['Manok', 'Pakpak ng manok', 'Pitso', 'Atay', 'Luya', 'Siling haba', 'Mangga', 'Abokado'] },
  { unit: 'kg', pesos: 240, items: ['Isda', 'Bangus', 'Galunggong', 'Tulingan', 'Alumahan', 'Dalagang bukid', 'Ubas'] },
  { unit: 'kg', pesos: 330, items: ['Baboy', 'Liempo', 'Kasim', 'Pigue', 'Pata', 'Buto-buto', 'Giniling', 'Pork chop', 'Siling labuyo'] },
  { unit: 'kg', pesos: 450, items: ['Baka', 'Bulalo', 'Hipon', 'Pusit', 'Alimasag'] },
  { unit: 'piraso', pesos: 3, items: ['Pandesal', 'Kalamansi'] },
  { unit: 'piraso', pesos: 9, items: ['Itlog', 'Tokwa', 'Tuyo', 'Yelo', 'Kamatis', 'Sibuyas', 'Talong', 'Saging', 'Saba'] },
  { unit: 'lata', pesos: 28, items: ['Sardinas'] },
  { unit: 'lata', pesos: 42, items: ['Karne norte', 'Tuna', 'Meat loaf', 'Ebaporada', 'Kondensada'] },
  { unit: 'pack', pesos: 15, items: ['Instant noodles', 'Pancit canton', 'Lucky Me'] }
]
const OTHER_FOOD_BY_THE_KILO = 120
// These cost about the same whatever they hold.
const BY_UNIT = { sachet: 9, tali: 18, day: 100 }

function roughPesos ({ listedAs, category, unit: usualUnit }, unit) {
  const named = BY_ITEM.find(scale => scale.unit === unit && scale.items.includes(listedAs))
  if (named) return named.pesos
  return unit === 'kg' && usualUnit === 'kg' && category === 'food' ? OTHER_FOOD_BY_THE_KILO : BY_UNIT[unit]
}

/** About what a kilo or one `unit` costs, in centavos, where that is known. `usual` is what `findAlike` gives. */
export function roughUnitPrice (usual, unit) {
  const pesos = roughPesos(usual, priceUnitOf(unit))
  return pesos && pesos * 100
}
