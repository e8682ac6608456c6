# The only label that is not the slug of a guide entry.
NOT_A_STONE_LABEL = "not-a-stone"
