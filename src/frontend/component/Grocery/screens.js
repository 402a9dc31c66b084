import AddItems from './Adding/AddItems.jsx'
import ItemForm from './Adding/ItemForm.jsx'
import PasteList from './Adding/PasteList.jsx'
import Insights from './Learning/Insights.jsx'
import PriceHistory from './Learning/PriceHistory.jsx'
import Prices from './Learning/Prices.jsx'
import StoreCosts from './Learning/StoreCosts.jsx'
import Planner from './Planner/Planner.jsx'
import Staples from './Planner/Staples.jsx'
import Shopping from './Shopping/Shopping.jsx'
import TripForm from './Trips/TripForm.jsx'
import Trips from './Trips/Trips.jsx'
import UnplannedPurchase from './Trips/UnplannedPurchase.jsx'

export const groceryScreens = [
  { name: 'Grocery', path: 'grocery', getComponent: () => Planner },
  { name: 'GroceryAdd', path: 'grocery/add', getComponent: () => AddItems },
  { name: 'GroceryPaste', path: 'grocery/paste', getComponent: () => PasteList },
  { name: 'GroceryItem', path: 'grocery/item', getComponent: () => ItemForm },
  { name: 'GroceryStaples', path: 'grocery/staples', getComponent: () => Staples },
  { name: 'GroceryShop', path: 'grocery/shop', getComponent: () => Shopping },
  { name: 'GroceryFinish', path: 'grocery/finish', getComponent: () => TripForm },
  { name: 'GroceryTrips', path: 'grocery/trips', getComponent: () => Trips },
  { name: 'GroceryBought', path: 'grocery/bought', getComponent: () => UnplannedPurchase },
  { name: 'GroceryStores', path: 'grocery/stores', getComponent: () => StoreCosts },
  { name: 'GroceryInsights', path: 'grocery/insights', getComponent: () => Insights },
  { name: 'GroceryPrices', path: 'grocery/prices', getComponent: () => Prices },
  { name: 'GroceryPriceHistory', path: 'grocery/price-history', getComponent: () => PriceHistory }
]
