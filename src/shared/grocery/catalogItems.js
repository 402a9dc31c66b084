// Everyday items by category and usual unit, each as "Filipino = English" or under its one name.
// Prices differ by market and by week, so there are none here.
export const CATALOG_ITEMS = {
  food: {
    kg: [
      'Bigas = Rice', 'Malagkit = Sticky rice', 'Baboy = Pork', 'Liempo = Pork belly', 'Kasim = Pork shoulder',
      'Pigue = Pork ham', 'Pata = Pork hock', 'Buto-buto = Pork ribs', 'Giniling = Ground pork', 'Pork chop',
      'Atay = Liver', 'Baka = Beef', 'Bulalo = Beef shank', 'Manok = Chicken', 'Pakpak ng manok = Chicken wings',
      'Pitso = Chicken breast', 'Paa ng manok = Chicken feet', 'Isda = Fish', 'Bangus = Milkfish',
      'Tilapya = Tilapia', 'Galunggong = Round scad', 'Tulingan = Bullet tuna', 'Tamban = Fresh sardines',
      'Alumahan = Mackerel', 'Hito = Catfish', 'Dalagang bukid = Fusilier', 'Hipon = Shrimp', 'Pusit = Squid',
      'Tahong = Mussels', 'Halaan = Clams', 'Alimasag = Crab', 'Kamatis = Tomato', 'Sibuyas = Onion',
      'Bawang = Garlic', 'Luya = Ginger', 'Talong = Eggplant', 'Ampalaya = Bitter gourd', 'Kalabasa = Squash',
      'Sayote = Chayote', 'Upo = Bottle gourd', 'Patola = Sponge gourd', 'Repolyo = Cabbage', 'Karot = Carrots',
      'Patatas = Potato', 'Kamote = Sweet potato', 'Gabi = Taro', 'Kamoteng kahoy = Cassava', 'Labanos = Radish',
      'Pipino = Cucumber', 'Toge = Bean sprouts', 'Abitsuwelas = Green beans', 'Petsay Baguio = Chinese cabbage',
      'Siling haba = Green chili', 'Siling labuyo = Red chili', 'Kalamansi = Calamansi', 'Sampalok = Tamarind',
      'Saging = Banana', 'Saba = Cooking banana', 'Mangga = Mango', 'Papaya', 'Pakwan = Watermelon',
      'Dalandan = Local orange', 'Abokado = Avocado', 'Ubas = Grapes', 'Gulay = Vegetables', 'Prutas = Fruit'
    ],
    tali: [
      'Kangkong = Water spinach', 'Petsay = Pechay', 'Sitaw = String beans', 'Malunggay = Moringa', 'Okra',
      'Talbos ng kamote = Camote tops', 'Saluyot = Jute leaves', 'Tanglad = Lemongrass', 'Mustasa = Mustard greens',
      'Dahon ng sibuyas = Spring onion'
    ],
    piraso: [
      'Itlog = Eggs', 'Itlog na maalat = Salted egg', 'Tokwa = Tofu', 'Pandesal', 'Mansanas = Apple', 'Ponkan = Orange',
      'Piña = Pineapple', 'Mais = Corn', 'Niyog = Coconut', 'Atsal = Bell pepper', 'Tinapa = Smoked fish', 'Yelo = Ice'
    ],
    pack: [
      'Tinapay = Bread', 'Hotdog', 'Longganisa', 'Tocino', 'Tapa', 'Tuyo = Dried fish', 'Daing', 'Dilis = Dried anchovies',
      'Keso = Cheese', 'Mantikilya = Butter', 'Lumpia wrapper', 'Miki = Fresh noodles'
    ],
    galon: ['Tubig = Drinking water']
  },
  pantry: {
    kg: ['Asukal = Sugar', 'Asukal na pula = Brown sugar', 'Harina = Flour', 'Monggo = Mung beans'],
    bote: [
      'Mantika = Cooking oil', 'Toyo = Soy sauce', 'Suka = Vinegar', 'Patis = Fish sauce', 'Ketsap = Ketchup',
      'Bagoong = Shrimp paste', 'Oyster sauce', 'Palaman = Peanut butter', 'Mayonesa = Mayonnaise', 'Margarina = Margarine',
      'Softdrinks = Coke'
    ],
    lata: [
      'Sardinas = Sardines', 'Karne norte = Corned beef', 'Tuna', 'Meat loaf', 'Luncheon meat', 'Vienna sausage',
      'Pork and beans', 'Liver spread', 'Ebaporada = Evaporated milk', 'Kondensada = Condensed milk', 'De lata = Canned goods'
    ],
    pack: [
      'Asin = Salt', 'Instant noodles', 'Pancit canton', 'Bihon = Rice noodles', 'Sotanghon = Glass noodles', 'Miswa',
      'Spaghetti', 'Macaroni', 'Tomato sauce', 'Spaghetti sauce', 'Gata = Coconut milk', 'Gatas = Milk', 'Oatmeal',
      'Gawgaw = Cornstarch', 'All-purpose cream', 'Tsaa = Tea', 'Lucky Me'
    ],
    sachet: [
      'Kape = Coffee', '3-in-1 coffee', 'Creamer', 'Tsokolate = Chocolate drink', 'Juice powder', 'Paminta = Pepper',
      'Laurel = Bay leaves', 'Betsin = MSG', 'Pampalasa = Seasoning', 'Sinigang mix', 'Broth cubes', 'Breading mix',
      'Atsuete = Annatto', 'Nescafe', 'Kopiko', 'Milo', 'Bear Brand', 'Magic Sarap'
    ]
  },
  household: {
    sachet: ['Sabong panlaba = Laundry powder', 'Detergent', 'Fabcon = Fabric conditioner', 'Surf', 'Tide', 'Ariel', 'Downy'],
    bote: ['Sabong panghugas = Dishwashing liquid', 'Zonrox = Bleach', 'Panlinis ng banyo = Toilet cleaner', 'Insect spray'],
    piraso: [
      'Bareta = Laundry bar', 'Espongha = Sponge', 'Walis = Broom', 'Basahan = Rag', 'Bumbilya = Light bulb',
      'Kandila = Candle', 'Baterya = Battery', 'Lighter', 'Load'
    ],
    pack: ['Tisyu = Tissue', 'Plastik ng basura = Trash bags', 'Sipit = Clothes pegs', 'Uling = Charcoal', 'Foil'],
    kahon: ['Posporo = Matches', 'Katol = Mosquito coil'],
    tangke: ['Gasul = LPG']
  },
  personal_care: {
    sachet: ['Siyampu = Shampoo', 'Conditioner', 'Deodorant'],
    piraso: [
      'Sabon = Soap', 'Sabong panligo = Bath soap', 'Toothpaste', 'Sipilyo = Toothbrush', 'Pang-ahit = Razor',
      'Paracetamol', 'Safeguard', 'Colgate'
    ],
    pack: ['Napkin = Sanitary pads', 'Bulak = Cotton', 'Cotton buds', 'Band-aid', 'Gamot = Medicine'],
    bote: ['Alkohol = Alcohol', 'Losyon = Lotion', 'Pulbos = Powder', 'Bitamina = Vitamins']
  },
  baby_kids: {
    pack: ['Lampin = Diapers', 'Wipes', 'Baby cereal', 'Pampers'],
    kahon: ['Gatas ng bata = Formula milk', 'Nido', 'Bonakid'],
    bote: ['Baby oil', 'Baby wash', 'Baby powder', 'Manzanilla', 'Bitamina ng bata = Kids vitamins'],
    piraso: ['Tsupon = Bottle nipple', 'Kuwaderno = Notebook', 'Lapis = Pencil', 'Bolpen = Ballpen', 'Papel = Pad paper']
  },
  baon: {
    day: ['Baon = Allowance', 'Pamasahe = Fare', 'Pananghalian = Lunch money'],
    pack: ['Biskwit = Biscuits', 'Crackers', 'Cupcake', 'Juice box', 'Meryenda = Snacks']
  }
}

/** Other words for an item, by its first name: varieties, short forms and other spellings. */
export const ALSO_CALLED = {
  Bigas: ['Sinandomeng', 'Dinorado', 'Denorado', 'Jasmine', 'Milagrosa', 'Angelica', 'Maharlika', 'Well-milled', 'Regular milled', 'NFA'],
  Saging: ['Lakatan', 'Latundan', 'Señorita'],
  Galunggong: ['GG'],
  Isda: ['Tambakol', 'Salay-salay', 'Sapsap', 'Hasa-hasa', 'Matambaka', 'Maya-maya', 'Tanigue', 'Bisugo'],
  Manok: ['Drumstick', 'Hita ng manok'],
  Baboy: ['Porkchop', 'Lomo', 'Adobo cut', 'Menudo cut'],
  Kalamansi: ['Lemonsito'],
  Monggo: ['Munggo', 'Mongo'],
  Tubig: ['Water'],
  Mantika: ['Oil'],
  Tinapay: ['Tasty', 'Gardenia'],
  'Instant noodles': ['Noodles'],
  'Broth cubes': ['Cubes', 'Knorr'],
  'Sabong panlaba': ['Panlaba', 'Sabon sa damit'],
  'Sabong panghugas': ['Panghugas', 'Dishwashing', 'Joy'],
  Biskwit: ['Chips', 'Chichirya', 'Skyflakes'],
  Softdrinks: ['Sprite', 'Pepsi']
}

/** "3 kamatis" is three tomatoes, but these are never counted, so "5 bigas" is five kilos. */
export const ALWAYS_WEIGHED = [
  'Bigas', 'Malagkit', 'Baboy', 'Liempo', 'Kasim', 'Pigue', 'Buto-buto', 'Giniling', 'Baka', 'Galunggong', 'Hipon', 'Tahong',
  'Asukal', 'Asukal na pula', 'Harina', 'Monggo'
]
