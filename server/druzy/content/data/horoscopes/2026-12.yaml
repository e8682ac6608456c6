- sign: aries
  crystal: red-jasper
  text: >-
    You don't have to race the calendar. Everyone seems to be sprinting for the end of the year,
    and you hate to be overtaken. Pick the two occasions you care about and arrive at them with
    something left to give. Red jasper, traditionally a stone of stamina, suits a steadier pace
    than your usual one.

- sign: taurus
  crystal: emerald
  text: >-
    Make the dish that everyone remembers. Your talent for comfort is in demand, and it needs no
    grand production. Invite someone into the kitchen and show them the step that isn't written
    down. Emerald has long symbolised faithful love, which this month looks a lot like a stained
    recipe card changing hands.

- sign: gemini
  crystal: citrine
  text: >-
    One real letter beats forty messages. A name keeps drifting into your mind, and the silence
    between you is only habit. Write a page, include the ridiculous story you have been saving,
    and post it. Citrine is linked by tradition with good cheer. Stand it on the envelope until
    you find a stamp.

- sign: cancer
  crystal: selenite
  text: >-
    A tradition can change and still be yours. The table may have different faces around it this
    year, and copying the past exactly will only point out the gaps. Keep one custom and invite
    someone to invent another. Selenite, named after the moon, is a quiet reminder that familiar
    things have phases.

- sign: leo
  crystal: pyrite
  text: >-
    Be the best audience in the room. You know how good it feels when someone laughs in the
    right place, so hand that pleasure around. Ask the quiet relative for the story nobody
    requests. Pyrite takes its name from the Greek for fire, because it throws sparks when it
    meets something else.

- sign: virgo
  crystal: howlite
  text: >-
    The crooked bow is perfectly fine. You can see eleven things to improve, but your guests
    will see someone who either sat down with them or didn't. Choose a time to stop preparing
    and honour it. Howlite, associated with patience, is loved for grey lines that wander
    wherever they please.

- sign: libra
  crystal: lapis-lazuli
  text: >-
    A kind no is a gift as well. Invitations are overlapping, and trying to attend half of each
    will leave you mostly in transit. Decline early and suggest a quieter day. Lapis lazuli is
    traditionally connected with truthfulness, so keep it by your phone while you send the
    answer without the elaborate excuse.

- sign: scorpio
  crystal: smoky-quartz
  text: >-
    Leave one grudge in the old year. It need not be the big one, and nobody has to be told.
    Choose something that has become more tiring to carry than it is satisfying to remember.
    Smoky quartz is linked with letting go. Hold it up to a lamp and see how much light gets
    through.

- sign: sagittarius
  crystal: blue-topaz
  text: >-
    Bring your stories home. You have collected more this year than you realise, and someone who
    stayed put would love to hear them. Then ask what happened on their street, and be ready for
    it to be just as eventful. Blue topaz, associated with open conversation, suits a long
    evening at a small table.

- sign: capricorn
  crystal: black-onyx
  text: >-
    Close the laptop as if you mean it. Some of the work will cross into next year whatever you
    do, and it will be no worse for the wait. Leave yourself a note of where to begin. Black
    onyx traditionally stands for self-command, and this month the impressive use of it is
    stopping.

- sign: aquarius
  crystal: angelite
  text: >-
    Join in, even with the silly hat. You can see through most rituals, but seeing through them
    is a lonely way to spend an evening. Sing the chorus and play the game with the disputed
    rules. Pale blue angelite is associated with goodwill, a quality that can survive a certain
    amount of nonsense.

- sign: pisces
  crystal: lepidolite
  text: >-
    Keep a quiet corner for yourself. You pick up the mood of every room, and there are a great
    many rooms this month. Step outside for ten minutes before you need to. Lilac lepidolite is
    linked with calm in modern crystal lore. Leave it wherever you go to hear your own thoughts
    again.
