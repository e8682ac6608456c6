title: Which stones are on the child labour list?
kind: industry
source_org: US Department of Labor
source_url: https://dol.gov/agencies/ilab/reports/child-labor/list-of-goods
published_on: 2026-09-08
cover_crystal: sapphire
body: |
  The US Department of Labor keeps [a list of goods](https://dol.gov/agencies/ilab/reports/child-labor/list-of-goods) that it has reason to believe are produced with child or forced labour. Several of them could be sitting on a collector's shelf.

  ## The stones it names

  In the Department's data from August 2023, these were among the goods listed for child labour:

  - **Amber** from Ukraine
  - **Diamonds** from Angola, the Central African Republic, the Democratic Republic of the Congo, Guinea, Liberia and Sierra Leone
  - **Emeralds** from Colombia
  - **Fluorite**, listed as fluorspar, from Mongolia
  - **Gems** in general from India and Zambia
  - **Jade and rubies** from Myanmar
  - **Gypsum** from Niger
  - **Mica** from India and Madagascar
  - **Sapphires** from Madagascar
  - **Tanzanite** from Tanzania

  Jade and rubies from Myanmar, and diamonds from Angola and Sierra Leone, were listed for forced labour as well.

  ## How to read it

  Each entry pairs a product with a country. It names no seller, and it does not mean that every stone from that country was dug by a child. The Department describes the list as a way to raise awareness rather than to punish.

  The reverse matters too: a stone's absence is no proof of good conditions. And an entry for a mineral does not say whether it was bound for a factory or a crystal shop.

  A newer edition came out in September 2024, covering 204 goods from 82 countries and areas. This summary does not reflect its changes, so check the Department's page for the current entries.

  ## What you can do

  - Find out the country of mining, which may differ from the country of polishing or posting.
  - If the stone and country appear together on the list, ask the seller what checks were made and who made them.
  - Prefer an answer that names a mine or a programme to a general reassurance.
  - Save the answer with the stone in your collection.
