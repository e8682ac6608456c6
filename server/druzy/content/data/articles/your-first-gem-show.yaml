title: How to enjoy your first gem show
kind: news
source_org: ""
source_url: ""
published_on: 2026-10-27
cover_crystal: vanadinite
body: |
  A gem show might be twelve tables in a village hall or several hundred in an exhibition centre. Either way, the first ten minutes are dazzling, and it is quite possible to spend your whole budget in them.

  ## What to bring

  - A small torch and a 10× loupe
  - Tissue and a few rigid boxes, or an empty egg carton
  - A pen, for labelling things as you buy them
  - Some cash, as the signal for card readers can be poor
  - Water, comfortable shoes and a spending limit

  Check the organiser's page before you travel. Some shows, or some days, are open only to the trade.

  ## Walk round once without buying

  The first lap teaches you what things cost. Note the stand number whenever something catches your eye, and ask before taking photos. If you are still thinking about a piece after a cup of tea, go back for it.

  ## Table manners

  Always ask before picking anything up. Hold it by the base, low over the table, and return it to its own box so that it stays with the right label. Wear your rucksack on your front in narrow aisles.

  Asking "Is that your best price?" is usually fine, once and politely. Be ready to accept that it is.

  ## Talk to the dealers

  This is what you can't get online. Some will have collected the specimens themselves and are delighted to be asked. Find out where a piece came from, and whether it has been **treated, repaired or glued to its base**. Stand lighting is chosen to flatter, so ask to see it away from the lamps.

  ## Before you leave

  Look for the local mineral club's table. It often has inexpensive, well-labelled pieces from members' collections, and news of field trips that welcome beginners.

  At home, unwrap everything over a towel and record each stone that evening, while you still remember which twist of tissue came from whom.
