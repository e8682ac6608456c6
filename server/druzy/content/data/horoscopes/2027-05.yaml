- sign: aries
  crystal: howlite
  text: >-
    Count to ten and see what arrives. Not every silence is waiting for you to fill it, and one
    problem this month will solve itself if left overnight. Draft the reply, then go for a walk.
    Howlite is associated with patience, which you may prefer to think of as excellent timing.

- sign: taurus
  crystal: lapis-lazuli
  text: >-
    You know more than you let on. Years of doing something properly have made you an authority,
    though you would never use the word. When the question comes up, answer before the loudest
    person does. Lapis lazuli, an ancient emblem of wisdom, gave painters their finest blue once
    someone brought it into the open.

- sign: gemini
  crystal: emerald
  text: >-
    Return to something for a second look. A book, a place or a friend you thought you had
    finished with has more to offer now that you have changed. Go back without expecting the
    same experience. The inclusions in an emerald are called its garden, and they reward the
    person who keeps looking.

- sign: cancer
  crystal: jade
  text: >-
    Home could use one small repair. The sticking drawer or the bare bulb has been greeting you
    every day with a tiny sigh. Fix it, and notice how much kinder the whole place feels. Jade,
    traditionally linked with a peaceful household, owes its toughness to countless tiny
    crystals holding on to one another.

- sign: leo
  crystal: rose-quartz
  text: >-
    Tell them you could do with a cheer. You look so assured that it rarely occurs to anyone
    that you might be nervous. Let one trusted person know which day matters and why. Rose
    quartz is associated with being cared for as well as caring, and it asks for no performance
    in return.

- sign: virgo
  crystal: peridot
  text: >-
    Make something with muddy hands. You have spent a long time among words and plans, and would
    enjoy a problem that can be kneaded, sanded or potted. The result is allowed to be lumpy.
    Peridot, a traditional stone of good cheer, often turns up in the middle of rough,
    unpromising lava.

- sign: libra
  crystal: blue-lace-agate
  text: >-
    Let them sort it out between themselves. Two people you like are at odds, and you have
    become the postal service. Tell each, warmly, that the other would probably welcome a call.
    Blue lace agate is associated with peaceable words. This month it is enough for those words
    to be somebody else's.

- sign: scorpio
  crystal: unakite
  text: >-
    Change can be quiet and still count. You favour the clean break and the dramatic return, but
    what needs altering now will yield to a small adjustment, repeated daily. Try it for a
    fortnight before deciding. Unakite is granite that slowly turned partly green, and crystal
    lore fittingly links it with gradual growth.

- sign: sagittarius
  crystal: picture-jasper
  text: >-
    Look closely at where you already are. You could describe a faraway city in more detail than
    the view from your own door. Sketch it, or learn the names of three things that live there.
    Picture jasper fits a whole desert horizon into a pebble, and makes a good case for
    travelling by attention.

- sign: capricorn
  crystal: green-aventurine
  text: >-
    Try the route that isn't in the plan. A side project or a chance remark looks like a
    distraction, but it has made you more curious than anything has in months. Allow it two
    hours a week. Green aventurine is a traditional luck charm, and luck does need the
    occasional gap in your schedule.

- sign: aquarius
  crystal: turquoise
  text: >-
    An old friend would love to hear from you. You assume that the bond is fine because you
    think of them often, but they have no way of knowing that. Send the photo or make the call.
    Turquoise is traditionally given rather than bought for oneself, and attention works in much
    the same way.

- sign: pisces
  crystal: fluorite
  text: >-
    Give your imagination a frame. Endless possibility has left you staring at a blank page, so
    set some rules: one colour, ten lines, finished by Sunday. You will be surprised how much
    room there is inside them. Fluorite, associated with focus, keeps all its dreamy colours
    within remarkably tidy cubes.
