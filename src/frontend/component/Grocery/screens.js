import AddItems from './Adding/AddItems.jsx'
import ItemForm from './Adding/ItemForm.jsx'
import PasteList from './Adding/PasteList.jsx'
import Insights from './Learning/Insights.jsx'
import PriceHistory from './Learning/PriceHistory.jsx'
import Prices from './Learning/Prices.jsx'
import Planner from './Planner/Planner.jsx'
import Staples from './Planner/Staples.jsx'
import FinishTrip from './Shopping/FinishTrip.jsx'
import Shopping from './Shopping/Shopping.jsx'

export const groceryScreens = [
  { name: 'Grocery', path: 'grocery', getComponent: () => Planner },
  { name: 'GroceryAdd', path: 'grocery/add', getComponent: () => AddItems },
  { name: 'GroceryPaste', path: 'grocery/paste', getComponent: () => PasteList },
  { name: 'GroceryItem', path: 'grocery/item', getComponent: () => ItemForm },
  { name: 'GroceryStaples', path: 'grocery/staples', getComponent: () => Staples },
  { name: 'GroceryShop', path: 'grocery/shop', getComponent: () => Shopping },
  { name: 'GroceryFinish', path: 'grocery/finish', getComponent: () => FinishTrip },
  { name: 'GroceryInsights', path: 'grocery/insights', getComponent: () => Insights },
  { name: 'GroceryPrices', path: 'grocery/prices', getComponent: () => Prices },
  { name: 'GroceryPriceHistory', path: 'grocery/price-history', getComponent: () => PriceHistory }
]
