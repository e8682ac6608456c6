title: Six common fakes, and the clues they leave
kind: news
source_org: ""
source_url: ""
published_on: 2026-12-21
cover_crystal: turquoise
body: |
  Nearly everyone who collects for long enough buys an imitation. A small magnifier and a little suspicion will catch many of them, without harming the stone.

  ## The usual suspects

  - **Glass sold as quartz.** Look for round bubbles, swirls like stirred syrup, or a seam from a mould. A large, flawless, inexpensive sphere deserves a second look.
  - **Dyed stone sold as turquoise.** White howlite and magnesite have convincing veins and take dye well. Look for colour pooled in cracks, and white showing inside a chip or drill hole.
  - **Clay or plastic sold as malachite.** The mineral is heavy and cold, with fine bands in many greens. Copies are light, and often have thick, repetitive black stripes.
  - **Moulded glass sold as moldavite.** Real moldavite is itself a natural glass and does contain bubbles, so this one is hard. Be wary of a wet-looking gloss and of several pieces with the same shape.
  - **Plastic sold as amber.** A large, perfectly posed insect in an inexpensive piece is the classic warning. Real inclusions tend to be tiny and untidy.
  - **Opalite sold as moonstone.** Opalite is glass with an even, milky blue haze that turns orange against the light. Moonstone's sheen moves as you tilt it.

  ## Treated is not the same as fake

  An **imitation** is one material posing as another. A **synthetic** has the same chemistry as the natural mineral but was grown by people. A **treated** stone came out of the ground and was then heated, dyed, coated or filled. Any of them can be a fair purchase when it is labelled and priced honestly.

  ## Tests to skip

  Flames, hot needles, acids and scratching can ruin a genuine stone, and some release fumes or dust. They seldom give a certain answer in return.

  ## When it matters

  Each of these clues is a reason to ask more, and none is proof. A photo match can't prove authenticity either, since a good imitation is made to look right. If the price would hurt to lose, buy with a written returns policy and ask a qualified gemmologist.
