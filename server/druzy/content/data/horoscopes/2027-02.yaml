- sign: aries
  crystal: rhodonite
  text: >-
    Go back and say it more gently. You were probably right, but the speed of your answer left
    someone behind. A short, unfussy apology will do more than a better argument. Pink and black
    rhodonite is associated with making peace, and there is real daring in being the first to
    pick up the phone.

- sign: taurus
  crystal: rose-quartz
  text: >-
    Put your affection into words. You show love by remembering the bins and buying the right
    bread, and not everyone can read that language. Offer a translation once this month, even if
    it comes out gruffly. Rose quartz, the traditional token of love, could go beside a note
    left on the kitchen table.

- sign: gemini
  crystal: agate
  text: >-
    You are allowed to change your mind. Something you argued brilliantly last year no longer
    convinces you, and saying so will start a better conversation than defending it. Tell people
    what you have learnt. Agate builds up band by band, each a little different from the last,
    and is still one stone.

- sign: cancer
  crystal: aquamarine
  text: >-
    Ask outright instead of hinting. You have been leaving clues that would be obvious to you,
    and the other person is cheerfully walking past them. One plain sentence will spare you both
    a puzzling week. Aquamarine is linked by tradition with clear speech and calm water, and
    this month they go together.

- sign: leo
  crystal: ruby
  text: >-
    Make a small gesture with great care. The sweeping surprise is tempting, but what will land
    is proof that you noticed something: the song, the biscuit, the date they were dreading.
    Ruby has long stood for devotion. Even a very little one is unmistakably red, which is worth
    remembering as you plan.

- sign: virgo
  crystal: prehnite
  text: >-
    Listen without reaching for the toolbox. A friend will bring you a problem, and you will see
    the answer before they have taken off their coat. Ask whether they want ideas or company.
    Soft green prehnite, associated with quiet care, gives your hands something to do while they
    find their own way there.

- sign: libra
  crystal: morganite
  text: >-
    Take yourself somewhere beautiful. You are so good at being half of a pair that you can
    forget your own pace through a gallery. Go alone, linger at the wrong things and leave when
    you like. Blush-coloured morganite is linked with tenderness, and you are an excellent
    person to spend some on.

- sign: scorpio
  crystal: garnet
  text: >-
    Trust someone with a small true thing. You needn't open the whole vault. Mention a worry or
    an embarrassing enthusiasm to a person who has earned it, and notice how carefully they hold
    it. Garnet is said to have been exchanged between parting friends, as a promise that they
    would be there again.

- sign: sagittarius
  crystal: sodalite
  text: >-
    Stay for the end of the conversation. When talk turns serious, you have a gift for finding a
    joke or a door. This month, try remaining in your chair for five more minutes. Sodalite is
    traditionally associated with honesty, and the unexplored country on offer is somebody you
    thought you already knew.

- sign: capricorn
  crystal: rhodochrosite
  text: >-
    Waste an afternoon with someone you like. There need be no errand attached and nothing to
    show for it afterwards. Friendships are mostly made in the hours that you are tempted to
    tidy away. Rhodochrosite, with its sweet-shop pink bands, is linked with playfulness. Let it
    look thoroughly out of place on your desk.

- sign: aquarius
  crystal: kunzite
  text: >-
    A feeling needn't come with a theory. You could explain exactly why you miss someone, with
    references, or you could simply tell them that you do. Try the short version first. Kunzite,
    associated with an open heart, is known as an evening stone, and evening may be when the
    words come most easily.

- sign: pisces
  crystal: moonstone
  text: >-
    Love the person who is actually there. Your imagination gives everyone wonderful lighting,
    but the real details are better: the bad whistling, the way they always wait at the gate.
    Collect a few of those this month. Moonstone is a traditional lovers' gift, and its glow
    shows up perfectly well in an ordinary kitchen.
