title: Half your collection may be one mineral
kind: news
source_org: ""
source_url: ""
published_on: 2026-09-29
cover_crystal: smoky-quartz
body: |
  Set amethyst, carnelian, rose quartz and agate side by side and they hardly look related. Yet all four are essentially silicon dioxide. What separates them is the size of their crystals and a pinch of something else.

  ## Crystals you can see

  When quartz has room to grow, it forms six-sided prisms with pointed ends. Pure, it is colourless. The varieties come from tiny changes.

  - **Amethyst** owes its purple to traces of iron, altered by natural radiation in the surrounding rock.
  - **Smoky quartz** gets its brown in a similar way, from traces of aluminium. The process doesn't leave either stone radioactive.
  - **Citrine** is yellow quartz. It is uncommon in nature, and most on sale is heated amethyst.
  - **Rose quartz** is tinted by microscopic pink fibres, and is almost always found in solid masses. The points in shops are usually cut to shape.
  - **Milky quartz** is clouded by countless minute pockets of fluid.

  ## Crystals too small to see

  Silica can also grow as a dense mesh of microscopic fibres, called **chalcedony**. It has a waxy look and takes a beautiful polish.

  Banded chalcedony is agate. Coloured orange by iron oxide it is carnelian, and coloured apple green by nickel it is chrysoprase. Jasper is a close relation, so full of other minerals that light can't get through.

  And when a surface is carpeted with tiny points, like sugar on a bun, collectors call it **druzy**. We are rather fond of that one.

  ## Family traits

  All of them sit at about 6.5 to 7 on the Mohs hardness scale, which is enough to scratch calcite, fluorite and most window glass. They break in curved, shell-like chips rather than flat sheets. Their toughness is the reason they fill the bowls of tumbled stones in every shop.

  Try sorting your own with a torch. Clear quartz lets the beam straight through, chalcedony glows at the edges, and jasper stays dark.
