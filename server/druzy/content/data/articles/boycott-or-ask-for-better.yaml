title: Walk away, or ask for better?
kind: industry
source_org: OECD
source_url: https://www.oecd.org/en/topics/sub-issues/due-diligence-guidance-for-responsible-business-conduct/responsible-mineral-supply-chains.html
published_on: 2026-12-01
cover_crystal: malachite
body: |
  After reading about a dangerous mine, it is natural to swear off everything from that country. The main international guidance on minerals suggests a more patient response in most cases.

  ## Guidance for every mineral

  In 2011 the Organisation for Economic Co-operation and Development adopted [recommendations on responsible mineral supply chains](https://www.oecd.org/en/topics/sub-issues/due-diligence-guidance-for-responsible-business-conduct/responsible-mineral-supply-chains.html). They are backed by governments and apply to **all minerals**, so quartz is as much within their reach as gold.

  Their subject is due diligence. In plain words, a business should find out what harm might lie behind the things it buys, and then act on what it learns.

  ## Why not simply leave?

  The guidance [favours pressing suppliers to improve](https://duediligenceguidance.org) over boycotting high-risk areas. It makes an exception for the worst cases, where a business should stop buying.

  The logic is easy to follow. People who dig for a living still need an income when a careful buyer goes elsewhere, and the buyer who replaces them may ask no questions at all. A customer who stays, and makes further orders depend on safer work, has some influence.

  ## What it is not

  These are recommendations written for businesses. They are not a certificate for a stone or a shop, and a mention of the OECD on a website doesn't show that anyone has checked the seller's work. This is a summary of the general approach, and the guidance itself is far more detailed.

  Nor does it oblige you to buy anything. A collector who is uneasy about a piece can always leave it on the table.

  ## What you can do

  Borrow the idea, and put three questions to a seller:

  - **What is the biggest risk in your supply chain?** Someone who has looked will usually be able to name one.
  - **What have you asked a supplier to change?** Listen for an example and a result.
  - **What would make you stop buying?** A clear limit gives the other two answers their weight.
