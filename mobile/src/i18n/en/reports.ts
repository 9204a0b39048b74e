export const reports = {
  title: {
    trail: 'Report trail',
    pin: 'Report pin',
    comment: 'Report comment',
    post: 'Report post',
    review: 'Report review',
    user: 'Report person',
  },
  intro: 'Only the people who run Evenway will see your report.',
  pinAdvice:
    'If the obstacle has simply gone, go back and mark the pin as resolved instead.',
  reasonLabel: 'What is wrong?',
  reason: {
    misleading: 'False or misleading',
    abusive: 'Abusive or hateful',
    personal: 'Private information',
    spam: 'Spam',
  },
  reasonHint: {
    misleading: 'It could deceive someone or put them at risk',
    abusive: 'It insults, threatens or harasses',
    personal: 'It shows a face, a home or contact details',
    spam: 'Advertising, or nothing to do with walking',
  },
  note: 'Details (optional)',
  submit: 'Send report',
  submitting: 'Sending…',
  success: {
    title: 'Thank you for telling us',
    hint: 'We’ll look into it and hide whatever doesn’t belong on Evenway.',
  },
};
