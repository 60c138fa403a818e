export const householdTax = {
  rows: {
    vat: 'VAT',
    earlierVat: 'VAT on earlier quarters',
    pit: 'PIT',
    pitReduction: 'PIT reduction',
    pitReductionReversal: 'PIT reduction taken back',
  },
  totalDue: 'Tax due for {{period}}',
  vatDue: 'VAT due for {{period}}',
  threshold: {
    title: 'Revenue in {{year}}',
    titleUntil: 'Revenue up to {{date}}',
    ringLabel: 'Revenue against the tax threshold',
    of: 'Threshold {{threshold}}',
    below: 'No tax is due so far. Revenue is {{amount}} below this year’s threshold.',
    endedBelow: 'Revenue stayed within the threshold, so no tax is due.',
    expected: 'You expect to pass the threshold, so you file and pay VAT each quarter.',
    above: 'Revenue is above the threshold, so you file and pay tax each quarter.',
  },
  filing: {
    next: 'Next filing: {{date}}',
    quarter: 'Form 01/CNKD for {{period}}',
    year: 'Notice of your revenue in {{period}}',
  },
  declaration: {
    title: 'Figures for form 01/CNKD',
    dueDate: 'File by',
    line: 'Line',
    revenue: '[11] Revenue',
    vat: '[14] VAT',
    pit: '[17] PIT',
    earlierQuarters: 'Earlier quarters of this year',
    deductionUsed: 'Deduction used this year',
  },
  seeQuarter: 'See the tax for {{period}}',
  settings: 'Tax settings',
  priorRevenue: 'Revenue before Tillbook',
  notesTitle: 'About these figures',
  notes: {
    perQuarter: 'Tax is worked out by quarter. This period is part of {{period}}.',
    noRules: 'Tillbook has no tax rules for {{year}}, so only revenue is shown.',
    priorRevenue:
      'The tax figures include {{amount}} earned before using Tillbook. Net leaves it out.',
    exempt: 'Yearly revenue up to {{threshold}} owes no VAT and no personal income tax (PIT).',
    pitBase:
      'Personal income tax (PIT) applies to the revenue left after a yearly deduction of {{deduction}}, taken from the highest rate first.',
    earlierVat:
      'The rules do not say plainly whether this quarter also owes VAT on the earlier quarters. It is included on its own row. Ask your tax office.',
    pitOnProfit:
      'Last year’s revenue was above {{limit}}, so personal income tax (PIT) is due on profit, with books S2b to S2e. Tillbook does not work it out, and shows VAT only.',
    notCovered:
      'Not covered: PIT on profit (books S2b to S2e), tax that a marketplace has withheld, and the temporary cut in VAT rates for 2026.',
    eInvoices:
      'Above the threshold you must issue e-invoices coded by the tax authority. A Tillbook receipt is not one.',
  },
  notice: {
    quarterDue: 'File form 01/CNKD for {{period}} by {{date}}',
    yearDue: 'Report your {{period}} revenue to the tax office by {{date}}',
    nearThreshold: 'This year’s revenue is {{percent}} of the {{threshold}} tax threshold',
    aboveThreshold: 'This year’s revenue is above {{threshold}}. Tax is due each quarter.',
  },
  books: {
    'S1a-HKD': 'Revenue book for {{period}}, for a shop that owes no tax.',
    'S2a-HKD': 'Revenue and tax book for {{period}}, for a shop that files each quarter.',
    required: 'This is the book that your shop keeps.',
    notRequired: 'Your shop keeps {{book}} for this period.',
  },
}
