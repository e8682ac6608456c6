- slug: keep-amethyst-in-the-shade
  title: Keep amethyst in the shade
  body: >-
    Long spells of direct sun can fade its purple. Choose a shelf away from the window.
  cover_crystal: amethyst
  published_on: 2026-09-03

- slug: keep-selenite-dry
  title: Keep selenite dry
  body: >-
    Selenite is gypsum, which slowly dissolves in water. Dust it with a soft, dry brush.
  cover_crystal: selenite
  published_on: 2026-09-04

- slug: tilt-your-labradorite
  title: Tilt your labradorite
  body: >-
    Its flash shows only at certain angles. Turn it slowly under one lamp before choosing how to
    display it.
  cover_crystal: labradorite
  published_on: 2026-09-05

- slug: keep-spheres-out-of-the-sun
  title: Keep clear spheres out of the sun
  body: >-
    A clear ball focuses sunlight like a magnifying glass and can start a fire. Keep it well
    away from windows.
  cover_crystal: clear-quartz
  published_on: 2026-09-06

- slug: pyrite-likes-dry-air
  title: Pyrite likes dry air
  body: >-
    Damp can make pyrite tarnish and crumble. Store it with a sachet of silica gel, never in the
    bathroom.
  cover_crystal: pyrite
  published_on: 2026-09-07

- slug: ask-whether-citrine-is-heated
  title: Ask whether citrine is heated
  body: >-
    Burnt-orange tips on a white base usually mean heated amethyst. Natural citrine tends to be
    a paler, more even yellow.
  cover_crystal: citrine
  published_on: 2026-09-08

- slug: photograph-in-soft-daylight
  title: Photograph in soft daylight
  body: >-
    A spot near a window on a cloudy day shows true colour. Turn off the flash and the room
    lights.
  cover_crystal: fluorite
  published_on: 2026-09-09

- slug: use-a-plain-background
  title: Use a plain background
  body: >-
    Set one stone on plain white or grey paper. Patterns and other stones make it harder to
    identify.
  cover_crystal: carnelian
  published_on: 2026-09-10

- slug: keep-the-old-label
  title: Keep the old label
  body: >-
    Where a stone was found is hard to work out later. Photograph its label and keep the
    original.
  cover_crystal: vanadinite
  published_on: 2026-09-11

- slug: store-soft-stones-apart
  title: Store soft stones apart
  body: >-
    Quartz scratches calcite and fluorite in a shared pouch. Give softer stones their own
    wrapping.
  cover_crystal: calcite
  published_on: 2026-09-12

- slug: never-sand-malachite
  title: Leave malachite unsanded
  body: >-
    Polished malachite is fine to handle, but its copper-rich dust is harmful. Don't drill,
    grind or sand it at home.
  cover_crystal: malachite
  published_on: 2026-09-13

- slug: look-for-dye-in-the-cracks
  title: Look for dye in the cracks
  body: >-
    Dye gathers in cracks and around drill holes. Hot pink and electric blue agate have almost
    certainly been coloured.
  cover_crystal: agate
  published_on: 2026-09-14

- slug: round-bubbles-suggest-glass
  title: Round bubbles suggest glass
  body: >-
    Perfectly round bubbles scattered through a clear stone point to glass. Quartz more often
    has wisps and veils.
  cover_crystal: clear-quartz
  published_on: 2026-09-15

- slug: blue-howlite-is-dyed
  title: Blue howlite is dyed
  body: >-
    Howlite is naturally white with grey veins. Dyed blue, it is a common stand-in for
    turquoise.
  cover_crystal: howlite
  published_on: 2026-09-16

- slug: ask-which-mine
  title: Ask which mine
  body: >-
    A country is only the start of an answer. Ask the seller for the mine or district, and how
    they know.
  cover_crystal: rose-quartz
  published_on: 2026-09-17

- slug: lift-clusters-from-below
  title: Lift clusters from below
  body: >-
    Points snap off more easily than you would think. Slide a hand under the base and carry it
    low.
  cover_crystal: apophyllite
  published_on: 2026-09-18

- slug: keep-stones-out-of-drinks
  title: Keep stones out of your drinks
  body: >-
    Some minerals release metals, and others carry dyes or polish. Never put a stone in drinking
    water.
  cover_crystal: chrysocolla
  published_on: 2026-09-19

- slug: no-vinegar-on-calcite
  title: No vinegar on calcite
  body: >-
    Even weak acids etch calcite and dull its shine. Keep vinegar, lemon juice and limescale
    sprays away.
  cover_crystal: orange-calcite
  published_on: 2026-09-20

- slug: wash-hands-after-galena
  title: Wash your hands after galena
  body: >-
    Galena is a lead mineral. Keep it boxed, away from children and food, and wash your hands
    after touching it.
  cover_crystal: galena
  published_on: 2026-09-21

- slug: mind-obsidian-edges
  title: Mind obsidian's edges
  body: >-
    Obsidian is volcanic glass, and a chip can be razor sharp. Wrap rough pieces before you
    carry them.
  cover_crystal: obsidian
  published_on: 2026-09-22

- slug: carry-a-loupe
  title: Carry a 10× loupe
  body: >-
    Hold the lens close to your eye, then bring the stone towards it until the detail turns
    sharp.
  cover_crystal: rutilated-quartz
  published_on: 2026-09-23

- slug: do-not-soak-opal
  title: Don't soak opal
  body: >-
    Some opals absorb water, and layered ones can cloud at the glue. A barely damp cloth is
    enough.
  cover_crystal: opal
  published_on: 2026-09-24

- slug: perfume-first-pearls-last
  title: Perfume first, pearls last
  body: >-
    Scent and hairspray dull a pearl's surface. Put pearls on last and wipe them with a soft
    cloth after wearing.
  cover_crystal: pearl
  published_on: 2026-09-25

- slug: keep-solvents-off-amber
  title: Keep solvents off amber
  body: >-
    Amber is fossil resin. Perfume, hand gel and nail varnish remover can all cloud its polish.
  cover_crystal: amber
  published_on: 2026-09-26

- slug: kunzite-is-an-evening-stone
  title: Kunzite is an evening stone
  body: >-
    Strong light can fade its pink. Keep it in a closed box when you aren't enjoying it.
  cover_crystal: kunzite
  published_on: 2026-09-27

- slug: fluorite-splits-easily
  title: Fluorite splits easily
  body: >-
    It cleaves in four directions, so one knock can take off a corner. Handle it over a folded
    towel.
  cover_crystal: fluorite
  published_on: 2026-09-28

- slug: skip-the-salt-bath
  title: Skip the salt bath
  body: >-
    Salt creeps into cracks and corrodes metal settings. If cleansing is your ritual, the sound
    of a bell leaves no mark.
  cover_crystal: halite
  published_on: 2026-09-29

- slug: shade-your-celestite
  title: Shade your celestite
  body: >-
    Its sky blue can fade in bright light, and the crystals are brittle. Find it a quiet, shaded
    shelf.
  cover_crystal: celestite
  published_on: 2026-09-30

- slug: keep-oils-off-turquoise
  title: Keep oils off turquoise
  body: >-
    Turquoise is porous, and lotions can turn it greener for good. Take rings off before using
    hand cream.
  cover_crystal: turquoise
  published_on: 2026-10-01

- slug: goldstone-is-glass
  title: Goldstone is made, not mined
  body: >-
    Its glitter comes from copper crystals grown in glass. Enjoy it as a craft, and pay a price
    to match.
  cover_crystal: goldstone
  published_on: 2026-10-02

- slug: opalite-is-glass
  title: Opalite is not opal
  body: >-
    The milky blue opalite sold in shops is glass. It is sometimes mislabelled as moonstone,
    too.
  cover_crystal: opalite
  published_on: 2026-10-03

- slug: aura-quartz-is-coated
  title: Aura quartz wears a coat
  body: >-
    Its rainbow is a very thin film of metal added in a workshop. Scrubbing can wear it away.
  cover_crystal: aura-quartz
  published_on: 2026-10-04

- slug: be-wary-of-glossy-moldavite
  title: Be wary of glossy moldavite
  body: >-
    A wet-looking shine and several pieces of identical shape both suggest moulded glass.
  cover_crystal: moldavite
  published_on: 2026-10-05

- slug: malachite-should-feel-heavy
  title: Malachite should feel heavy
  body: >-
    The mineral is dense and cool to the touch. Clay and plastic copies feel much lighter and
    warmer.
  cover_crystal: malachite
  published_on: 2026-10-06

- slug: magnetic-hematite-is-made
  title: Strong magnets aren't hematite
  body: >-
    Natural hematite is only weakly magnetic at most. Beads that snap together are a
    manufactured ceramic.
  cover_crystal: hematite
  published_on: 2026-10-07

- slug: keep-small-stones-out-of-reach
  title: Keep small stones out of reach
  body: >-
    Tumbled stones look like sweets and can choke a child or a pet. Use a high shelf or a box
    that latches.
  cover_crystal: red-jasper
  published_on: 2026-10-08

- slug: avoid-scratch-tests
  title: Think before a scratch test
  body: >-
    It leaves a permanent mark and rarely settles a name. Try a loupe, a torch and a set of
    scales first.
  cover_crystal: apatite
  published_on: 2026-10-09

- slug: backlight-an-agate
  title: Shine a torch through agate
  body: >-
    Light from behind reveals bands and plumes that you can't see on the shelf. Thin edges glow
    best.
  cover_crystal: moss-agate
  published_on: 2026-10-10

- slug: note-the-source-today
  title: Note the source today
  body: >-
    Write down the seller, date and origin as soon as a stone comes home. You won't remember in
    a year.
  cover_crystal: garnet
  published_on: 2026-10-11

- slug: add-a-ruler-for-scale
  title: Add a ruler for scale
  body: >-
    Take one record photo of each stone beside a ruler. It helps you tell similar pieces apart
    later.
  cover_crystal: aragonite
  published_on: 2026-10-12

- slug: try-second-hand-stones
  title: Try second-hand stones
  body: >-
    Club sales and old collections need no new digging, and the pieces often come with their
    original labels.
  cover_crystal: smoky-quartz
  published_on: 2026-10-13

- slug: get-permission-to-collect
  title: Ask before you collect
  body: >-
    Get the landowner's permission and check local rules. Many parks and beaches forbid taking
    stones.
  cover_crystal: jasper
  published_on: 2026-10-14

- slug: jade-is-two-stones
  title: Jade is two different stones
  body: >-
    Both jadeite and nephrite are called jade. Ask which you are buying, and whether it is dyed
    or resin-filled.
  cover_crystal: jade
  published_on: 2026-10-15

- slug: clean-emerald-gently
  title: Clean emerald gently
  body: >-
    Most emeralds have oil or resin in their fissures. Steam and ultrasonic cleaners can draw it
    out.
  cover_crystal: emerald
  published_on: 2026-10-16

- slug: wipe-lapis-lazuli
  title: Wipe lapis, don't soak it
  body: >-
    Lapis lazuli often contains calcite and pyrite, and may be dyed or waxed. A soft cloth is
    the safest cleaner.
  cover_crystal: lapis-lazuli
  published_on: 2026-10-17

- slug: avoid-sudden-heat
  title: Avoid sudden heat and cold
  body: >-
    Even quartz can crack when its temperature jumps. Wash it in lukewarm water only.
  cover_crystal: phantom-quartz
  published_on: 2026-10-18

- slug: kyanite-has-two-hardnesses
  title: Kyanite has two hardnesses
  body: >-
    It is softer along the blade than across it, and it splinters easily. Store the blades lying
    flat.
  cover_crystal: kyanite
  published_on: 2026-10-19

- slug: give-moonstone-one-light
  title: Give moonstone a single light
  body: >-
    Its glow shows best on a dark cloth under one lamp. Rock it gently and watch the sheen move.
  cover_crystal: moonstone
  published_on: 2026-10-20

- slug: find-the-band-in-tigers-eye
  title: Find the band in tiger's eye
  body: >-
    Roll it under a lamp and a silky stripe slides across. Parallel fibres inside reflect the
    light.
  cover_crystal: tigers-eye
  published_on: 2026-10-21

- slug: blow-dust-off-first
  title: Blow the dust off first
  body: >-
    Household dust can hold grit that scratches soft stones. Use a camera blower before any
    cloth.
  cover_crystal: rhodochrosite
  published_on: 2026-10-22

- slug: leave-needles-untouched
  title: Leave fine needles untouched
  body: >-
    Hair-thin crystals break under a brush and can lodge in skin. Keep them in a clear, lidded
    box.
  cover_crystal: scolecite
  published_on: 2026-10-23

- slug: keep-cinnabar-boxed
  title: Keep cinnabar in a closed box
  body: >-
    It contains mercury and darkens in light. Wear gloves, and never heat or grind it.
  cover_crystal: cinnabar
  published_on: 2026-10-24

- slug: salt-lamps-need-a-saucer
  title: Salt needs a saucer
  body: >-
    Rock salt draws moisture from humid air and can drip brine. Keep it off bare wood and away
    from sockets.
  cover_crystal: himalayan-salt
  published_on: 2026-10-25

- slug: anchor-heavy-geodes
  title: Keep heavy geodes low
  body: >-
    A tall geode can topple or overload a glass shelf. Stand it low down, on a firm base, out of
    children's reach.
  cover_crystal: amethyst
  published_on: 2026-10-26

- slug: ask-for-the-mineral-name
  title: Ask for the mineral name
  body: >-
    Trade names can be invented by anyone. The mineral name tells you how to care for a stone
    and compare prices.
  cover_crystal: ocean-jasper
  published_on: 2026-10-27

- slug: see-it-dry
  title: See it dry before you buy
  body: >-
    Water deepens colour and hides scratches. If a rough stone is shown wet, ask for a dry photo
    too.
  cover_crystal: unakite
  published_on: 2026-10-28

- slug: ask-for-the-exact-piece
  title: Ask for the exact piece
  body: >-
    Online listings often show the best of a batch. Ask for a daylight photo of the stone you
    will receive.
  cover_crystal: amazonite
  published_on: 2026-10-29

- slug: wrap-each-stone-to-travel
  title: Wrap each stone for the journey
  body: >-
    Use tissue, then padding, then a box in which nothing rattles. Cotton wool snags on rough
    crystals.
  cover_crystal: black-tourmaline
  published_on: 2026-10-30

- slug: colour-is-only-one-clue
  title: Colour is only one clue
  body: >-
    One mineral can come in many colours. Crystal shape, lustre and weight often tell you more.
  cover_crystal: tourmaline
  published_on: 2026-10-31

- slug: a-photo-match-is-a-start
  title: A photo match is a start
  body: >-
    A photo can suggest a name but can't prove a stone is natural. For a costly gem, ask for a
    laboratory report.
  cover_crystal: sapphire
  published_on: 2026-11-01
