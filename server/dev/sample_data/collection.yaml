# Oldest first. The subscriber has every entry, and the full free account has the last 25.
# An entry has a photo when dev/images holds a drawing named after its crystal.
- { crystal: moss-agate, category: Tumbled, storage_location: Dish by the door }
- { crystal: hematite, category: Tumbled, storage_location: Coat pocket }
- { crystal: sodalite, category: Tumbled, storage_location: Desk }
- { crystal: galena, category: Specimens, storage_location: Display cabinet, locality: "Weardale, England" }
- { crystal: halite, category: Specimens, storage_location: Kitchen windowsill }
- { crystal: amazonite, category: Gifts, storage_location: Bedroom shelf, source: Priya }
- { crystal: rhodonite, category: Tumbled, storage_location: Dish by the door }
- { crystal: vanadinite, category: Specimens, storage_location: Display cabinet, locality: "Mibladen, Morocco" }
- { crystal: kunzite, category: Altar, storage_location: Kitchen windowsill }
- { crystal: moonstone, category: Altar, storage_location: Bedside table, intention: New beginnings }
- { crystal: howlite, category: Tumbled, storage_location: Bedside table }
- { crystal: azurite, category: Specimens, storage_location: Display cabinet }
- { crystal: aquamarine, category: Gifts, storage_location: Jewellery box }
- { crystal: red-jasper, category: Tumbled, storage_location: Dish by the door }
- { crystal: lepidolite, category: Altar, storage_location: Bedside table }
- custom_crystal_name: Beach flint
  storage_location: Bathroom
  source: Found at Whitstable
- { crystal: smoky-quartz, category: Quartz, storage_location: Bedroom shelf }
- { crystal: black-tourmaline, category: Altar, storage_location: Dish by the door }
- { crystal: labradorite, category: Gifts, storage_location: Desk, source: Tom }
- { crystal: carnelian, category: Tumbled, storage_location: Desk, intention: Start before I feel ready }
- { crystal: celestite, category: Altar, storage_location: Kitchen windowsill }
- { crystal: cinnabar, category: Specimens, storage_location: Display cabinet, notes: Stays in its box. }
- { crystal: rhodochrosite, category: Specimens, storage_location: Display cabinet }
- { crystal: amber, category: Gifts, storage_location: Jewellery box }
- { crystal: peridot, category: Gifts, storage_location: Jewellery box }
- { crystal: chrysocolla, category: Tumbled, storage_location: Desk }
- { crystal: aragonite, category: Specimens, storage_location: Display cabinet }
- custom_name: Lake pebble
  notes: Grey, with a flash of something when it is wet.
  storage_location: Coat pocket
- { crystal: turquoise, category: Gifts, storage_location: Jewellery box, source: Mum }
- { crystal: clear-quartz, category: Quartz, storage_location: Desk, intention: One thing at a time }
- { crystal: lapis-lazuli, category: Tumbled, storage_location: Bedroom shelf }
- { crystal: selenite, category: Altar, storage_location: Bathroom, notes: On the edge of the bath. }
- { crystal: blue-lace-agate, category: Tumbled, storage_location: Bedside table }
- { crystal: tigers-eye, category: Tumbled, storage_location: Coat pocket, intention: Courage }
- crystal: pyrite
  category: Specimens
  storage_location: Display cabinet
  locality: Navajún, Spain
  price: "22.00"
  currency: EUR
  weight_grams: "186"
- { crystal: malachite, category: Specimens, storage_location: Display cabinet, acquired_on: 2026-06-14 }
- { crystal: citrine, category: Quartz, storage_location: Desk }
- { crystal: fluorite, category: Specimens, storage_location: Kitchen windowsill }
- { crystal: rose-quartz, category: Quartz, storage_location: Bedside table, intention: Be kinder to myself }
- crystal: amethyst
  custom_name: Gran's cluster
  category: Quartz
  intention: Calm evenings and deep sleep
  notes: It sat on Gran's piano for thirty years. One tip is chipped, from the move.
  storage_location: Bedroom shelf
  acquired_on: 2026-03-01
  source: Gran
  locality: Artigas, Uruguay
  price: "45.00"
  currency: GBP
  weight_grams: "412.5"
