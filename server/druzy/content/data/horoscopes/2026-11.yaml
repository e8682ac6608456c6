- sign: aries
  crystal: carnelian
  text: >-
    Finish one thing before starting three. You have no shortage of sparks this month, but the
    half-done project in the corner is the one that will make you proud. Carnelian has long been
    carried for courage. Set it beside the dull final step, and give that step an uninterrupted
    afternoon.

- sign: taurus
  crystal: moss-agate
  text: >-
    Something slow is starting to show. Work you have been doing without applause is further
    along than it looks from the inside, so compare it with where you stood a year ago. Moss
    agate is known in folklore as the gardener's stone. Let it remind you not to dig things up
    to check on them.

- sign: gemini
  crystal: blue-lace-agate
  text: >-
    Ask the second question. You can get anyone talking, but this month the good part comes
    after their first, polite answer. Stay a little longer and resist the urge to supply your
    own story. Blue lace agate, traditionally linked with gentle speech, is a fine thing to turn
    in your pocket while you listen.

- sign: cancer
  crystal: moonstone
  text: >-
    Let someone else put the kettle on. You know how everyone takes their tea, and it may be
    time they learnt how you take yours. Accept one offer of help without tidying up first.
    Moonstone, a traditional emblem of tenderness, belongs beside the chair you never quite get
    round to sitting in.

- sign: leo
  crystal: sunstone
  text: >-
    Your warmth goes a long way this month. Someone at the edge of the group is waiting for a
    reason to come closer, and you are good at reasons. Save them a seat and introduce them
    properly. Sunstone is associated with generosity, and it glitters most when you turn it
    towards someone else.

- sign: virgo
  crystal: fluorite
  text: >-
    Your list could be half as long. Read it again and notice how many jobs are there only
    because you once wrote them down. Cross out three without doing them. Fluorite, a favourite
    desk stone in modern crystal lore, can sit on what remains and keep the page from growing
    back.

- sign: libra
  crystal: rose-quartz
  text: >-
    Say where you would like to eat. Small preferences are good practice for larger ones, and
    the people who love you are tired of guessing. For a week, give up the words "I don't mind".
    Rose quartz is the traditional stone of affection, which includes the affection of letting
    yourself be known.

- sign: scorpio
  crystal: labradorite
  text: >-
    There is another angle on that old story. You have told it the same way for so long that the
    details have set hard. Ask someone who was there what they remember. Labradorite looks grey
    until you tilt it, and makes good company for a month of discovering that you missed
    something kind.

- sign: sagittarius
  crystal: turquoise
  text: >-
    Adventure is two bus stops further on. The big journey may have to wait, but there is a
    street nearby that you have never walked down. Go with an hour to spare and no reviews to
    guide you. Turquoise has been a traveller's charm for centuries, and sets no minimum
    distance.

- sign: capricorn
  crystal: garnet
  text: >-
    Count what you have already built. You tend to move the finishing line just as your foot
    reaches it. Before planning anything new, write down five things that exist because you kept
    going. Garnet, an old emblem of constancy, makes a fitting weight for that piece of paper.
    Leave it where you will see it.

- sign: aquarius
  crystal: amethyst
  text: >-
    Your odd idea deserves a hearing. It has been perfect in your head for long enough, and now
    needs the useful bruises of conversation. Choose a friend who asks awkward questions kindly.
    Amethyst traditionally stands for a clear head, so keep it nearby while you explain the
    whole thing in three sentences.

- sign: pisces
  crystal: aquamarine
  text: >-
    Give a daydream a date in the diary. The thing you keep picturing on the way home would fit
    into a Saturday if you let it start small. Gather what you need the night before. Sailors
    are said to have carried aquamarine for a safe crossing, and yours begins with leaving the
    harbour.
