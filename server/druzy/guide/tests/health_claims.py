import re

# "Tradition treats it as a stone of…" is not a claim.
HEALTH_CLAIM_PATTERN = re.compile(r"\b(cures|heals|treats(?!.* as )|detoxifies)\b", re.IGNORECASE)
