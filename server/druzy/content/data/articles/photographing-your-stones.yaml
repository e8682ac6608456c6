title: Better crystal photos with a phone and a window
kind: news
source_org: ""
source_url: ""
published_on: 2026-11-10
cover_crystal: aquamarine
body: |
  Crystals are awkward sitters. They are small, they shine in the wrong places, and the purple you can see comes out blue. Most of this can be fixed with things already in your kitchen.

  ## Find soft light

  Put a table beside a window, out of direct sun, and switch off the room lights. Mixing daylight with warm bulbs confuses the camera's sense of colour. Leave the flash off, since it turns a polished face into a white glare.

  If one side of the stone is too dark, stand a piece of white card opposite the window to bounce some light back.

  ## Keep the background quiet

  Prop a sheet of plain paper against a mug so that it curves from the table up behind the stone. Grey suits almost everything, and helps white or clear crystals stand out. Brightly coloured paper will tint anything translucent.

  ## Back away a little

  Wipe the lens, then resist the urge to get as close as possible. Every phone has a distance inside which it can't focus. Move back until the stone is sharp, tap it on the screen and crop afterwards. Resting your wrists on a pile of books helps more than you might expect.

  ## Move the stone, not the camera

  - **Points and clusters:** turn them until one face catches the light and its neighbours stay darker.
  - **Labradorite and moonstone:** tilt slowly, and stop when the sheen appears.
  - **Agate slices:** let the window shine through from behind.
  - **Black stones:** light them from the side to bring out the texture.

  ## When the photo is for identification

  Show one stone, whole, filling most of the frame. Leave out fingers, props and filters, and turn off portrait mode, which can blur the very edges that reveal a crystal's shape.

  For your own records, add a view of the back, one beside a ruler and one of the label. They won't be the prettiest pictures you take, but they will be the ones you go back to.
