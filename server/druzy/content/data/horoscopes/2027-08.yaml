- sign: aries
  crystal: chrysoprase
  text: >-
    Cheer for the person just ahead of you. Their good news may sting for a moment, and the
    sting is useful, because it shows you what you want. Congratulate them, then ask how they
    did it. Chrysoprase is said in crystal lore to sweeten envy, despite being thoroughly green
    itself.

- sign: taurus
  crystal: petrified-wood
  text: >-
    Mend the thing you would hate to replace. A favourite coat, chair or friendship is showing
    wear at the place where it gets most use. Give it an afternoon and don't worry if the repair
    shows. Petrified wood, associated with endurance, lasted by being renewed a tiny piece at a
    time.

- sign: gemini
  crystal: fluorite
  text: >-
    Close a few loops. You owe three replies, a borrowed book and a decision about a weekend,
    and together they are making more noise than any real problem. Clear them in one brisk
    morning. Fluorite is linked with an orderly mind, and you will enjoy having the space to
    fill up again.

- sign: cancer
  crystal: sunstone
  text: >-
    Go somewhere that holds no memories. You love returning to the old places, but each of them
    was new once, and there is room for another. Take someone who has never been there either.
    Sunstone is traditionally associated with setting out in good heart, and is small enough to
    pack with the sandwiches.

- sign: leo
  crystal: peridot
  text: >-
    Take up your full space. You have been turning yourself down to suit someone who may not
    even have asked you to. Wear the bright thing and offer the big idea. Peridot is often
    called the gem of the sun, and it comes in only one colour, which it has never seen a reason
    to change.

- sign: virgo
  crystal: smoky-quartz
  text: >-
    Retire a rule you made long ago. It got you through a difficult stretch, and you have been
    obeying it ever since without checking whether the difficulty is still there. Break it once,
    as an experiment, and record the results. Smoky quartz is associated with setting down old
    burdens, even very neatly packed ones.

- sign: libra
  crystal: tigers-eye
  text: >-
    Trust your first impression this time. You knew what you thought before you consulted six
    friends, and now you mainly know what they think. Go back to the answer you had in the first
    ten seconds. Tiger's eye, traditionally carried for resolve, has a single clear line running
    through all its shifting gold.

- sign: scorpio
  crystal: pyrite
  text: >-
    Let people see how funny you are. Your driest remarks are usually saved for an audience of
    one, but a wider circle is ready for them. Say the thing you were only going to think.
    Pyrite, associated with boldness, often grows its bright cubes in the darkest rock, to the
    delight of whoever finds them.

- sign: sagittarius
  crystal: citrine
  text: >-
    Invite the friend who never gets asked. You are happy to set off alone, but someone who
    seems a homebody has been secretly hoping to come. Slow your pace a little and see what they
    notice. Citrine is linked by tradition with shared good fortune, and an outing is one of the
    easier kinds to divide.

- sign: capricorn
  crystal: red-jasper
  text: >-
    Stop on the slope and admire the view. You are partway through a long effort, at the stage
    where neither end is in sight. Mark the halfway point with a proper meal and someone who
    remembers the start. Red jasper is associated with perseverance, which goes better when it
    is occasionally given pudding.

- sign: aquarius
  crystal: sodalite
  text: >-
    Agreeing is not the same as giving in. Now and then the popular option is popular because it
    is good, and you are allowed to enjoy it. Read the book that everyone is reading. Sodalite,
    traditionally linked with fair reasoning, suits the independent thinker who can arrive at
    the same place as the crowd.

- sign: pisces
  crystal: carnelian
  text: >-
    Call yourself what you are. You paint, sing or write, yet you introduce it with so many
    apologies that people miss the news. Try saying it once without the word "just". Carnelian
    has an old reputation for emboldening shy speakers, and fits neatly into the hand you would
    otherwise be waving dismissively.
