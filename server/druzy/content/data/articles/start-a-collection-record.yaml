title: An afternoon to put your collection in order
kind: news
source_org: ""
source_url: ""
published_on: 2027-01-02
cover_crystal: fluorite
body: |
  Every collector has one: the stone in a dish by the door that came from somewhere, at some point, and is probably a kind of jasper. The turn of the year is a good moment to catch the others before their stories slip away too.

  ## Gather, but don't mix

  Spread a towel on a table and work through one shelf at a time. Keep every label and receipt beside its stone. Separating the two is the only mistake here that is hard to undo.

  Leave anything crumbly, fibrous or marked as hazardous in its box, and wash your hands when you finish.

  ## Record five things

  - **The name**, with a question mark if you aren't sure.
  - **Where it was found**, as exactly as you know. Mineral collectors prize this above almost everything else.
  - **Where and when you got it.** "A market in Whitby, about 2019" is far better than a blank.
  - **Any treatment** that the seller mentioned.
  - **Where it lives**, so you can find it again.

  Keep what you were told separate from what you know. "Sold as natural citrine" stays true whatever the stone turns out to be.

  ## Add the part only you can write

  Who gave it to you? Why did you pick this one from the tray? If you like to set an intention for a stone, write that down as well. In ten years these will be the lines you most enjoy reading.

  ## Choose categories you will use

  Mineral families suit some people. Others think in colours, rooms or journeys. Start with four or five groups and split one only when it gets crowded.

  ## Put things back better

  As each piece returns to its place, check that it suits the spot. Move amethyst out of the sun, pyrite away from damp, and soft fluorite out of the bowl of quartz.

  If the whole collection feels like too much, record your ten favourites today. From now on, add each new stone on the day it comes home.
