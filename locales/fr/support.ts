import type { support as english } from '@/locales/en/support';
import type { Translation } from '@/locales/translation';

export const support: Translation<typeof english> = {
  title: 'Aide',
  tabs: { chat: 'Clavardage', unreadChat: 'Clavardage ({{replyCount}})', email: 'Courriel' },
  contacts: {
    title: 'Autres façons d’obtenir de l’aide',
    emailLabel: 'Courriel',
    phoneLabel: 'Téléphone',
    call: 'Appeler le soutien au {{phone}}',
    callFailed: 'Impossible de lancer l’appel. Notre numéro est le {{phone}}.',
  },
  chat: {
    emptyTitle: 'Comment pouvons-nous vous aider?',
    emptyMessage:
      'Une question sur votre paie, votre carte ou un virement? Écrivez-nous, et quelqu’un vous répondra ici.',
    agentHeading: 'Soutien Sunup · {{time}}',
    agentMessage: 'Soutien Sunup, {{time}}\u00A0: {{body}}',
    memberMessage: 'Vous, {{time}}\u00A0: {{body}}',
    fieldLabel: 'Écrire un message',
    send: 'Envoyer le message',
    sending: 'Envoi en cours…',
    sent: 'Envoyé',
    failed: 'Non envoyé',
    discard: 'Supprimer',
    offline: 'Votre brouillon reste ici en attendant.',
    tooLong: 'Message trop long\u00A0: {{length}}\u00A0caractères (maximum\u00A0: {{maxLength}}).',
    unsupportedText: 'Un caractère ne peut pas être envoyé. Retapez le texte que vous avez collé.',
    alertOffer: 'Restez au courant',
  },
  email: {
    replyToLabel: 'Votre courriel',
    replyToHint: 'Nous vous répondrons à cette adresse.',
    replyToInvalid: 'Entrez l’adresse courriel où vous voulez recevoir notre réponse.',
    replyToAccount: 'Nous vous répondrons à {{email}}.',
    subjectLabel: 'Objet',
    subjectInvalid: 'Entrez un objet.',
    bodyLabel: 'Message',
    bodyPlaceholder: 'Dites-nous ce qui s’est passé. N’écrivez jamais votre mot de passe.',
    bodyInvalid: 'Dites-nous comment nous pouvons vous aider.',
    send: 'Envoyer le courriel',
    sentTitle: 'Votre courriel est en route',
    referenceLabel: 'Référence',
    writeAnother: 'En écrire un autre',
  },
  questions: {
    title: 'Questions fréquentes',
    chatTitle: 'Encore besoin d’aide?',
    chatAction: 'Clavarder',
    fees: {
      question: 'Y a-t-il des frais avec Sunup?',
      answer:
        'Non. Il n’y a ni frais mensuels ni intérêts. La paie anticipée, les achats par carte, les virements et les retraits à nos guichets sont gratuits. Un guichet hors de notre réseau peut exiger ses propres frais.',
      action: 'Trouver un guichet sans frais',
    },
    earlyPay: {
      question: 'Quelle part de ma paie puis-je obtenir à l’avance?',
      answer:
        'Votre employeur fixe une part, jusqu’à la moitié, du salaire de vos quarts approuvés dans la période de paie. Vous pouvez obtenir {{minimum}} ou plus à la fois, sans dépasser cette part. Un quart compte dès qu’il est approuvé.',
      action: 'Fixer ma propre limite',
    },
    payday: {
      question: 'Que se passe-t-il le jour de paie?',
      answer:
        'Votre paie est déposée dans votre portefeuille, moins ce que vous avez obtenu à l’avance. Si vous avez obtenu plus que cette paie, l’écart est déduit de la suivante. Rien n’est jamais retiré de votre portefeuille ce jour-là.',
      action: 'Voir mes revenus',
    },
    holds: {
      question: 'Pourquoi un achat est-il en attente ou plus élevé que prévu?',
      answer:
        'Les stations-service, les hôtels et certains commerces retiennent d’abord un montant estimé. Le montant final remplace ensuite cette retenue, et l’excédent vous revient. Sans montant final, la retenue prend fin après {{holdDays}}\u00A0jours, ou {{longHoldDays}} pour un hôtel ou une location d’auto.',
      action: 'Voir mes opérations',
    },
    limits: {
      question: 'Combien puis-je envoyer?',
      answer:
        'Par virement Interac, jusqu’à {{dailyLimit}} par jour et {{monthlyLimit}} par mois. Un virement qui n’est pas déposé dans les {{expiryDays}}\u00A0jours vous revient. À un autre membre, vous pouvez envoyer tout votre solde.',
      action: 'Envoyer de l’argent',
    },
    lostCard: {
      question: 'Que faire si ma carte est perdue ou volée?',
      answer:
        'Verrouillez-la tout de suite. Si vous la retrouvez, déverrouillez-la; sinon, déclarez-la perdue et nous vous en enverrons une autre. Vous ne payez pas les achats que vous n’avez pas faits\u00A0: dès qu’un achat n’est plus en attente, ouvrez-le et choisissez «\u00A0Signaler un problème\u00A0».',
      action: 'Voir ma carte',
    },
    proofOfIncome: {
      question: 'Comment obtenir une preuve de revenu?',
      answer:
        'Chaque relevé mensuel indique la paie et les pourboires reçus. Vous pouvez le transmettre en PDF à un propriétaire ou à un prêteur.',
      action: 'Voir mes relevés',
    },
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Votre argent est en sécurité. Redémarrez l’appli pour continuer.',
    restart: 'Redémarrer Sunup',
    contacts: 'Si le problème persiste, nous sommes là\u00A0:',
  },
};
