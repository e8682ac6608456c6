title: Why some stones flash, glow and shimmer
kind: news
source_org: ""
source_url: ""
published_on: 2027-01-08
cover_crystal: labradorite
body: |
  Pick up a piece of labradorite and it may look like wet pavement. Tip it a few degrees and a sheet of peacock blue slides across the surface. There is no blue pigment inside. The colour comes from the way the stone is built.

  ## Layers: labradorite and moonstone

  As these feldspars cooled, they separated into extremely thin layers of slightly different composition. Light reflects from one layer after another, and some colours are strengthened while others cancel out.

  In labradorite the result is a sharp flash, called **labradorescence**. In moonstone, fine layers scatter the light into a soft glow that seems to float under the surface, known as **adularescence**.

  ## Spheres: opal

  Precious opal is made of tiny silica spheres stacked as neatly as oranges on a stall. The stack splits white light into patches of colour, and the size of the spheres decides which colours appear. Red needs the largest. In common opal the spheres are uneven or jumbled, so there is no **play of colour**.

  ## Fibres: cat's eyes and stars

  Look at a reel of silk thread under a lamp and you will see a bright band running across the strands. Parallel fibres do the same in tiger's eye, an effect called **chatoyancy**. When fine needles lie in three directions, as they can in ruby and sapphire, three bands cross to make a six-rayed star.

  ## Flakes: sunstone and aventurine

  Here the sparkle comes from countless little mirrors. Sunstone holds platelets of hematite or copper, while green aventurine holds flakes of a chromium-bearing mica. The glitter is called **aventurescence**.

  ## Try it tonight

  1. Switch off every light but one small lamp or torch.
  2. Put the stone on a dark cloth, with the light coming over your shoulder.
  3. Turn it slowly, then tilt it and turn it again.

  When you find the best angle, note it in your collection. It will save you the search next time you rearrange the shelf.
