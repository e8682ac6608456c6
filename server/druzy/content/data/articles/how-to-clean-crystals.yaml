title: How to clean a crystal without harming it
kind: news
source_org: ""
source_url: ""
published_on: 2026-12-08
cover_crystal: selenite
body: |
  A stone can survive millions of years underground and be spoiled by ten minutes in the sink. The safe approach is to start with the gentlest method and stop as soon as it works.

  ## First, know what you have

  Look the stone up before it gets wet. Check what it is growing on too, because sturdy crystals often sit on a base that softens in water. If a piece is unidentified, powdery or fibrous, leave it in its box rather than raising dust.

  ## Start dry

  A hand-squeezed camera blower shifts most dust. Follow it with a clean, soft paintbrush, working outwards from the middle of a cluster. Avoid rubbing with a cloth while there is grit on the surface, and never brush needle-like crystals.

  ## Stones that can take a wash

  Untreated quartz, amethyst, agate and jasper are generally happy with a brief one.

  1. Fill a plastic bowl with lukewarm water and add a drop of mild soap.
  2. Work gently with a soft toothbrush kept for the job.
  3. Rinse in water of the same temperature.
  4. Leave the stone on a towel, in the shade, until it is fully dry.

  ## Stones to keep out of the water

  - **Halite** is salt, and dissolves.
  - **Selenite, satin spar and desert rose** are gypsum, and lose their surface.
  - **Pyrite and marcasite** can decay after getting damp.
  - **Turquoise, chrysocolla and some opals** are porous.
  - **Dyed, glued or filled stones** may bleed or come apart.

  Keep vinegar, bleach, boiling water and ultrasonic cleaners away from the collection. Even a weak acid will take the shine off calcite.

  ## If you also cleanse your stones

  Many people follow a tradition of ritually cleansing a new crystal. Salt, sunlight and burial are popular methods, and each can do physical damage. Ringing a bell over the stone, or leaving it indoors in the moonlight and moving it in the morning, keeps the ritual and the polish.
