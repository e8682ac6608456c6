- sign: aries
  crystal: hematite
  text: >-
    Ask for a hand with the heavy end. You could probably get it up the stairs alone, whatever
    it is, but someone would be pleased to be needed. Let them take a corner. Hematite,
    traditionally associated with strength, always weighs more than people expect, and so does a
    good deal of what you carry.

- sign: taurus
  crystal: citrine
  text: >-
    Thank someone who thinks you didn't notice. Your comfortable days rest on a few people who
    are as dependable as you are, and who hear about it just as rarely. Tell one of them exactly
    what they make easier. Citrine, a November birthstone linked with abundance, suits a month
    of counting that kind of riches.

- sign: gemini
  crystal: blue-topaz
  text: >-
    Have the conversation out loud. A thread of messages has grown long and slightly prickly,
    and your wit isn't coming across as you intend. Two minutes of your actual voice will put it
    right. Blue topaz is associated with being understood, which is a different pleasure from
    being quotable and lasts rather longer.

- sign: cancer
  crystal: rhodonite
  text: >-
    Ask for the family story now. There is a name on the back of a photograph that only one
    person can still explain. Make the visit, bring the album and write down what you hear.
    Rhodonite, linked with bonds between people, is crossed by dark lines that look a little
    like a family tree.

- sign: leo
  crystal: imperial-topaz
  text: >-
    Let a quiet month be a good one. With fewer occasions to rise to, you may wonder whether you
    are being forgotten. You aren't, so enjoy the early nights and the long novel. Imperial
    topaz, traditionally associated with self-assurance, is the same rich gold inside its box as
    it is under the lights.

- sign: virgo
  crystal: jade
  text: >-
    Notice what went right. You conduct a thorough inquiry into every mishap, while your
    successes are shown out without an interview. Pick one and work out how you did it. Jade is
    linked by tradition with quiet merit, and it is shaped by slow rubbing, much as your best
    work is.

- sign: libra
  crystal: garnet
  text: >-
    Go deeper with fewer people. Your diary is full of pleasant hours that all end just as the
    real subject comes up. Give one friend an entire day and see where the talk gets to by
    teatime. Garnet, an old token of lasting friendship, needs more than a glance before it
    shows its colour.

- sign: scorpio
  crystal: honey-calcite
  text: >-
    Let yourself be caught hoping. You prefer to want things privately, so that nobody sees if
    they fall through, but that also stops anyone from helping. Tell one person what you are
    going for. Honey calcite is associated with optimism, and a small piece of yellow will do
    your reputation no lasting harm.

- sign: sagittarius
  crystal: amethyst
  text: >-
    Leave while you are still enjoying it. One more stop, one more plan and one more helping all
    sound marvellous, but some of your best days have been spoiled by an encore. Practise the
    well-timed exit. The ancient Greeks linked amethyst with keeping a clear head at feasts, and
    they knew something about feasts.

- sign: capricorn
  crystal: sapphire
  text: >-
    Be the mentor you once needed. Someone is making the mistakes that you made, with the same
    determined expression. Offer half an hour, and begin with a time that you got it badly
    wrong. Sapphire traditionally stands for wise counsel, which is easiest to accept from a
    person who admits how they came by it.

- sign: aquarius
  crystal: clear-quartz
  text: >-
    Keep the part that already works. You are itching to redesign the whole arrangement, but
    some of its odd features are holding up the roof. Ask why they are there before you remove
    them. Clear quartz has grown six sides for billions of years, and still found a new career
    keeping time in watches.

- sign: pisces
  crystal: labradorite
  text: >-
    Show the work that feels too strange. The piece you nearly left out is the one that sounds
    most like you, and the right person will recognise it at once. Put it first. Labradorite is
    often linked in legend with the northern lights, which have never been improved by toning
    them down.
