title: How a geode gets its sparkle
kind: news
source_org: ""
source_url: ""
published_on: 2026-09-02
cover_crystal: druzy-quartz
body: |
  From the outside, a geode looks like a muddy potato. Inside is a small room lined with crystals that no one has ever seen. Making one takes a hollow, some water and a great deal of time.

  ## First, a hollow

  Many geodes begin as gas bubbles trapped in cooling lava. The great amethyst geodes of southern Brazil and Uruguay formed in cavities in basalt that erupted roughly 135 million years ago, as South America was parting from Africa.

  Others form in sedimentary rock, where a buried shell or a lump of a soluble mineral dissolves and leaves a space behind.

  ## Then, water

  Groundwater seeps through the rock, carrying dissolved silica or other minerals. When conditions change, a little is left on the walls of the cavity.

  The first layers are often chalcedony, which makes the banded agate rim that you see on a cut edge. Larger crystals then grow inwards from that lining, crowding each other so that only their tips are free. Read a geode from the outside in and you are reading it from oldest to youngest.

  Quartz is the usual filling, but calcite is common too, and Madagascar is known for geodes of pale blue celestite. If the hollow fills completely, the result is called a **nodule**.

  ## Choosing one

  - An unopened geode that feels **light for its size** is more likely to be hollow.
  - Hot pink, bright teal and electric blue interiors are dyed.
  - A metallic rainbow finish is almost always an applied coating.
  - Tall amethyst geodes often have a painted or cemented back. Ask how much of the weight is stone.

  ## Opening one

  The neatest way is to ask a rock shop or lapidary club to saw it. To crack a small one yourself, go outdoors, put on safety glasses and gloves, and slip it into an old sock. Tap around the middle with a hammer until it gives, and mind the sharp edges.

  Then take a moment before you show anyone. You are the first person to see it.
