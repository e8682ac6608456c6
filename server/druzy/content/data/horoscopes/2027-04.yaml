- sign: aries
  crystal: diamond
  text: >-
    Go first, and leave the gate open. Others have been circling an idea that you are ready to
    try, and your example will be all the permission they need. Tell them what went wrong as
    well as what worked. Diamond, April's birthstone, is an old symbol of resolve, and you have
    enough to lend.

- sign: taurus
  crystal: peridot
  text: >-
    Use the good plates on a Tuesday. You have been saving something lovely for an occasion that
    never seems grand enough. Light the candle, wear the shirt, open the notebook. Peridot is
    traditionally associated with delight, and it keeps its cheerful green by lamplight, over
    beans on toast as much as a banquet.

- sign: gemini
  crystal: tigers-eye
  text: >-
    Introduce two people who ought to meet. You carry a map of everyone's interests in your
    head, and two of them fit together beautifully. Write the message, then step back and let
    them get on. Tiger's eye is linked with keen observation, a talent of yours that is too
    often mistaken for mere chatter.

- sign: cancer
  crystal: amber
  text: >-
    Keep the memory and release the box. A cupboard has become a museum, and you are its only
    visitor. Choose the three things that really hold the story, and tell it to someone as you
    sort. Amber can preserve a whole lost forest in one small drop. You need less than you
    think.

- sign: leo
  crystal: clear-quartz
  text: >-
    The unpolished version will win them over. You are tempted to wait until you can present a
    triumph, but people would like to be let in on the muddle. Tell a friend how it is really
    going. Clear quartz traditionally stands for openness, and its little internal cracks are
    where the rainbows appear.

- sign: virgo
  crystal: sapphire
  text: >-
    Take the compliment without corrections. When someone praises your work this month, you will
    want to show them the bit that went wrong. Say thank you and count to five instead. Sapphire
    has long been an emblem of good judgement. Consider the possibility that the person admiring
    you has some.

- sign: libra
  crystal: opal
  text: >-
    Wear the colour you keep putting back. Your taste is excellent, but lately it has been
    serving on a committee of imagined opinions. Choose one thing purely because it makes you
    grin. Opal is associated with self-expression, and since it looks different from every seat
    in the room, it can't aim to please them all.

- sign: scorpio
  crystal: rutilated-quartz
  text: >-
    Pick up the thread you dropped. An old fascination is stirring again, and you now know
    enough to do it justice. Dig out the notes and give it a long, private evening. Rutilated
    quartz holds its golden needles just as they were when the crystal closed around them. Yours
    have kept equally well.

- sign: sagittarius
  crystal: sunstone
  text: >-
    Teach the thing you love. Somebody will ask a casual question and get rather more enthusiasm
    than they bargained for, which is exactly what they need. Let them have a go before you
    finish explaining. Sunstone is linked by tradition with high spirits, and yours are at their
    most useful when shared.

- sign: capricorn
  crystal: smoky-quartz
  text: >-
    Hand over the job, and the method too. Delegating doesn't count if you stand behind the
    chair. Agree what finished looks like, then go and do something that only you can do. Smoky
    quartz, the stone of Scotland's Cairngorm mountains, is associated with steadiness.
    Mountains are very good at not interfering.

- sign: aquarius
  crystal: labradorite
  text: >-
    Let an unlikely person surprise you. You pride yourself on an open mind, yet there is
    someone you filed under "conventional" rather quickly. Ask what they do at weekends.
    Labradorite is linked with discovery in crystal lore, and plenty of people have walked past
    a piece because they saw it from the wrong side.

- sign: pisces
  crystal: red-jasper
  text: >-
    A dull job will set you free. The form, the drawer or the unanswered message is taking up
    far more of your imagination than it deserves. Set a timer for twenty minutes and put on
    something with drums. Brick-coloured red jasper, traditionally a grounding stone, is just
    the plain companion for the task.
