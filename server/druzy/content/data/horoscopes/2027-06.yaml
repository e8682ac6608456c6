- sign: aries
  crystal: sunstone
  text: >-
    Play a game you don't need to win. Your competitive streak has been turning up to things it
    wasn't invited to, including rest. Find something too silly to keep score in and bring a
    friend. Sunstone is associated with simple enjoyment, and its glitter serves no purpose
    whatsoever, which is a large part of the charm.

- sign: taurus
  crystal: blue-lace-agate
  text: >-
    Loosen your grip on being right. You have held a position for so long that you may have
    forgotten whether you still like the view. Ask the other person what would make it work for
    them. Blue lace agate, linked with easy conversation, is a hard stone whose every line has a
    bend in it.

- sign: gemini
  crystal: alexandrite
  text: >-
    You needn't pick just one self. The serious you and the ridiculous you have been kept for
    different friends, and it is time they were introduced. Mix the guest list and see what
    happens. Alexandrite is greenish by day and reddish by lamplight, and nobody has ever
    thought less of it for that.

- sign: cancer
  crystal: pearl
  text: >-
    That small irritation has a message. You keep covering it with good manners, but it would be
    worth asking what you need that you aren't getting. The answer may be as modest as a morning
    alone. Pearl, a traditional birthstone for June, shows what patient attention can make of an
    uncomfortable beginning.

- sign: leo
  crystal: amber
  text: >-
    Share the credit by name. Something you led is going well, and the people behind it will
    remember exactly how you tell the story. Be specific about who did what. Amber, long
    associated with sunshine, feels warm in the hand, and you have the same gift when you turn
    your attention to others.

- sign: virgo
  crystal: lepidolite
  text: >-
    Rest is not a prize for finishing. The work will never be so complete that it gives you
    permission, so you will have to stop in the middle like everyone else. Take the long lunch.
    Lepidolite, linked with ease in modern crystal lore, can keep your place on the desk until
    you return.

- sign: libra
  crystal: watermelon-tourmaline
  text: >-
    Check that the give matches the take. One friendship has been running on your effort, while
    another has been quietly offering more than you noticed. Shift a little time towards the
    second. Watermelon tourmaline, with its pink centre and green rind, is associated with
    balanced affection. Each colour makes the other look better.

- sign: scorpio
  crystal: moonstone
  text: >-
    Let a good thing be as simple as it looks. Someone is being nice to you, and so far your
    enquiries have uncovered no motive. You might try enjoying it. Moonstone is traditionally
    linked with intuition, and yours is just as capable of recognising a safe harbour as it is
    of spotting rocks.

- sign: sagittarius
  crystal: iolite
  text: >-
    Check your compass before you speed up. You are making splendid progress towards something
    that you chose a long time ago. Take an evening to ask whether you still want to arrive.
    Legend says that Viking navigators used iolite to find the sun, and even they had to stop
    and take a reading.

- sign: capricorn
  crystal: jade
  text: >-
    Be as loyal to home as you are to work. You would never cancel on a colleague as lightly as
    you postpone your own people. Set a date with them and treat it as immovable. In Chinese
    tradition, jade stands for good character, much of which is shown at the dinner table.

- sign: aquarius
  crystal: aquamarine
  text: >-
    Explain it as you would to a child. You are several steps ahead, and the people you need
    have lost sight of you round a corner. Go back and begin with an example they can picture.
    Aquamarine is associated with clear expression, and the finest pieces are prized for how
    easily you can see into them.

- sign: pisces
  crystal: ocean-jasper
  text: >-
    Follow whatever makes you laugh. You have been keeping company with other people's troubles,
    and a bit of daftness would be no betrayal of them. See the friend who makes you snort.
    Ocean jasper, covered in cheerful spots and rings, is linked with joy and is very hard to
    look at solemnly.
