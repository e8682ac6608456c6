- sign: aries
  crystal: ruby
  text: >-
    Save your fire for what deserves it. A slow queue and a foolish comment will both apply for
    your attention this month, and neither is qualified. Decide each morning what you want to
    care about. Ruby, July's birthstone, was once believed to hold a flame that never went out.
    It managed that by not flaring.

- sign: taurus
  crystal: carnelian
  text: >-
    Your routine could use a new flavour. The usual order is usual for good reasons, but it was
    once a gamble too. Cook from a page of the book that isn't yet splashed, and invite a
    willing witness. Carnelian is traditionally associated with an appetite for life, and looks
    at home among the spice jars.

- sign: gemini
  crystal: aquamarine
  text: >-
    Say less, and mean all of it. You have five clever ways to put something important, and
    using them all would hide it completely. Choose the plainest and then wait. Aquamarine,
    named after seawater, is linked with sincerity. Keep it in view during the pause, which will
    be shorter than it feels.

- sign: cancer
  crystal: rainbow-moonstone
  text: >-
    Celebrate without doing the catering. People would like to make a fuss of you, if only you
    would get out of the kitchen. Name a place and a time, and let the rest be imperfectly
    arranged by others. Rainbow moonstone is associated with new chapters, and this one could
    start with you as a guest.

- sign: leo
  crystal: orange-calcite
  text: >-
    Make something that nobody will see. Without an audience to delight, you may find out what
    delights you. Paint badly, dance in the hall, or write a page and put it in a drawer. Orange
    calcite is linked with creative play, and is soft enough that it does best at home anyway.

- sign: virgo
  crystal: sodalite
  text: >-
    Step back until the details blur. You have been perfecting one corner of a picture whose
    overall shape has changed. Describe the whole aim to a friend in a single breath, then see
    which tasks still matter. Sodalite, associated with perspective, is all veins and patches up
    close and a fine blue from across the room.

- sign: libra
  crystal: citrine
  text: >-
    Host the easy version. You have put off having people round until the place, the menu and
    the mix are just right. Bread, something to put on it and four chairs will do. Citrine is
    traditionally linked with welcome and plenty, so set it on the table and call that the
    decorating done.

- sign: scorpio
  crystal: larimar
  text: >-
    Come up for air. You have been deep in something absorbing, and the people on the surface
    are starting to peer over the side. Join them for an evening of talk about nothing much.
    Larimar, linked with ease in modern crystal lore, has the colour of shallow water, where a
    good deal of life goes on.

- sign: sagittarius
  crystal: tigers-eye
  text: >-
    Tell the truth, but pick your moment. Your observation is accurate and might even be
    helpful, though not in front of everyone or five minutes before they go on. Wait to be alone
    with them. Tiger's eye is associated with discernment, and its band of light appears only
    when the angle is right.

- sign: capricorn
  crystal: moonstone
  text: >-
    It is all right not to know yet. A question about your direction refuses to fit into a
    timetable, and forcing it will only produce a tidy wrong answer. Notice what you look
    forward to this month. Moonstone is traditionally linked with things that come in their own
    time, however well you manage them.

- sign: aquarius
  crystal: apatite
  text: >-
    Learn something from a pair of hands. You could read everything about it by midnight, but
    this skill lives in wrists and thumbs. Find someone who will show you, and be slow at it in
    their company. Sea-blue apatite is associated with a hunger for learning, and yours could do
    with a change of diet.

- sign: pisces
  crystal: smoky-quartz
  text: >-
    Ask what they actually meant. You have composed an entire opera from a message of six words,
    and it is a moving one, but the author may only have been on a bus. Check before the second
    act. Smoky quartz, traditionally a stone for keeping your feet on the ground, can sit beside
    the phone.
