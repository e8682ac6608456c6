- sign: aries
  crystal: clear-quartz
  text: >-
    Begin smaller than you want to. A fresh calendar makes you long to change everything by
    Friday, but one modest habit will outlast six heroic ones. Choose something you could manage
    on your worst day. Clear quartz is the traditional stone for setting an intention, so give
    it just the one to hold.

- sign: taurus
  crystal: jade
  text: >-
    Move one piece of furniture. You need no reinvention, only proof that a change can turn out
    comfortable. Try the chair by the other window and see what else starts to feel possible.
    Jade has been treasured for thousands of years as an emblem of harmony, and looks well in a
    new spot.

- sign: gemini
  crystal: sodalite
  text: >-
    Follow one curiosity all the way down. You have a dozen tabs open, and one of them keeps
    calling you back. Borrow the book, find the person who knows, and stay past the point where
    it gets difficult. Sodalite, associated with clear thinking, can mark your place when
    something shinier goes by.

- sign: cancer
  crystal: rose-quartz
  text: >-
    Speak to yourself as you would a friend. Looking back over the year, you are quick to list
    the people you might have done more for. Add the lifts, the soup and the late phone calls to
    the account. Rose quartz traditionally stands for kindness, and this month its place is on
    your side of the bed.

- sign: leo
  crystal: tigers-eye
  text: >-
    Dare to be a beginner in public. There is something you have avoided because you wouldn't be
    good at it straight away. Go to the first class and enjoy being the one who laughs at the
    wobble. Tiger's eye is carried for confidence, and its bright stripe only travels when the
    stone moves.

- sign: virgo
  crystal: amazonite
  text: >-
    Leave some white space in the plan. Your new system is a beauty, but it assumes that nobody
    will ever ring or be late. Keep one afternoon a week unassigned and see what turns up.
    Amazonite, often called a stone of hope, can stand guard over the empty square in your
    diary.

- sign: libra
  crystal: ametrine
  text: >-
    Both choices are better than waiting. You have weighed this decision so carefully that the
    scales are wearing out. Give yourself until the middle of the month, then pick one and make
    it lovely. Ametrine holds purple and gold in a single crystal, a reminder that you bring all
    of yourself down either road.

- sign: scorpio
  crystal: obsidian
  text: >-
    Name what you really want this year. There is the respectable answer, and then there is the
    one you haven't said aloud. Write the second somewhere private and take it seriously.
    Obsidian was polished into some of the earliest mirrors, and it suits a month of looking at
    yourself with steady, friendly attention.

- sign: sagittarius
  crystal: lapis-lazuli
  text: >-
    Aim at something you can see from here. Your grand plan is sound, but it needs a first stop
    with a name and a date. Learn the twenty words or walk the first five miles. Lapis lazuli
    crossed the ancient world by caravan, and it got there one day's journey at a time.

- sign: capricorn
  crystal: hematite
  text: >-
    Put pleasure in the plan, in ink. Your goals for the year are admirable, and every one of
    them sounds like work. Add something at which you have no intention of excelling. Hematite,
    traditionally a grounding stone, looks like steel but leaves a red streak. You have a
    brighter side to show too.

- sign: aquarius
  crystal: garnet
  text: >-
    The future starts on your own street. You have ideas for fixing whole systems, and one of
    them would work nicely at the scale of six neighbours. Knock on a door or put up a note.
    Garnet, January's birthstone and an old token of friendship, is a good one to take along.

- sign: pisces
  crystal: amethyst
  text: >-
    Catch the thought before breakfast. Your best ideas are arriving at the edges of the day and
    slipping off as soon as you look at a screen. Keep a pencil by the bed and write three lines
    each morning. Amethyst, long associated with dreams, can sit on the notebook so you remember
    to open it.
