- sign: aries
  crystal: rose-quartz
  text: >-
    Walk at someone else's speed. You show love by charging ahead and clearing the path, but the
    person behind would rather have you alongside. Ask how they would like to spend the day, and
    then spend it that way. Rose quartz is associated with gentleness, and it is every bit as
    hard as other quartz.

- sign: taurus
  crystal: smoky-quartz
  text: >-
    Make room by giving something good away. You own a fine thing that you no longer use, and
    you know exactly who would love it. Hand it over with its story. Smoky quartz is
    traditionally linked with release, and it will look very well in the clear space on the
    shelf.

- sign: gemini
  crystal: labradorite
  text: >-
    Keep one delicious secret. You will be told something this month that would make a wonderful
    story, and the teller is trusting you not to find out how wonderful. Enjoy being the only
    one who knows. Labradorite, associated with hidden things, keeps all that colour to itself
    for most of the day.

- sign: cancer
  crystal: pink-tourmaline
  text: >-
    Let an acquaintance become a friend. Your inner circle has been settled for years, but
    someone keeps lingering to talk, and you keep being glad. Suggest a coffee somewhere other
    than where you always meet. Pink tourmaline, an October birthstone associated with
    affection, suits the slight and pleasant awkwardness of asking.

- sign: leo
  crystal: lapis-lazuli
  text: >-
    Lead by asking a good question. Everyone is looking to you for the answer, and you could
    certainly give one. Find out first what the newest person thinks. Lapis lazuli adorned the
    rulers of ancient Egypt and Mesopotamia, and the most regal thing you can do this month is
    change your mind with grace.

- sign: virgo
  crystal: carnelian
  text: >-
    Do one thing on a whim. You needn't research the film, compare the cafés or check what time
    the last train leaves more than once. A mediocre outing will make a better story than none.
    Carnelian is traditionally linked with spontaneity, so leave it by your keys as a standing
    invitation.

- sign: libra
  crystal: sapphire
  text: >-
    Take a side, gracefully. You can see the merit in every view, but on one matter you do know
    what is right, and your saying so will carry unusual weight. Be brief and stay friendly.
    Sapphire is an old emblem of integrity, and proof that a thing can be both elegant and very
    hard to scratch.

- sign: scorpio
  crystal: snowflake-obsidian
  text: >-
    Be gentle with an earlier you. A photograph or an old message will bring back someone who
    knew less and was trying very hard. Offer them the loyalty that you give your friends. The
    pale blooms in snowflake obsidian grew after the glass had formed, and they are the reason
    that people pick it up.

- sign: sagittarius
  crystal: opal
  text: >-
    Let a big question stay open. You love to arrive at a philosophy, preferably by dessert, but
    this one is better for being carried about. Put it to three very different people and only
    listen. Opal, associated with imagination, shows another colour each time you move, and none
    of them is the wrong one.

- sign: capricorn
  crystal: amethyst
  text: >-
    Give your evenings a closing time. Work has been seeping into the hours when you used to
    read, cook or stare pleasantly at nothing. Invent a small ceremony for ending the day.
    Amethyst, the ancient stone of moderation, could be placed on the shut laptop, where moving
    it would feel like breaking a seal.

- sign: aquarius
  crystal: rhodonite
  text: >-
    One person needs you more than the cause. While you are thinking about what would be good
    for everyone, somebody close by is having a hard week. Take round some dinner and leave the
    analysis at home. Rhodonite is associated with practical compassion, the kind that knows
    which bell to ring.

- sign: pisces
  crystal: iolite
  text: >-
    Your hunch deserves some homework. You have a feeling about which way to go, and it will be
    easier to follow once you have checked three facts. Make the call and read the small print.
    Iolite, traditionally linked with finding your way, changes colour as you turn it and
    rewards a look from every side.
