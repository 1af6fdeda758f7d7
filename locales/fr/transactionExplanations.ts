import type { transactionExplanations as english } from '@/locales/en/transactionExplanations';
import type { Translation } from '@/locales/translation';

export const transactionExplanations: Translation<typeof english> = {
  insufficient_funds: {
    title: 'Votre solde était insuffisant',
    message:
      'Votre portefeuille contenait moins de {{amount}}, alors rien n’a été prélevé. Demandez au commerçant de porter un plus petit montant à cette carte.',
  },
  card_inactive: {
    title: 'Votre carte n’était pas activée',
    message: 'Rien n’a été prélevé. Activez votre carte, puis payez de nouveau.',
  },
  card_locked: {
    title: 'Votre carte était verrouillée',
    message:
      'Rien n’a été prélevé. Si c’était vous, déverrouillez votre carte et payez de nouveau. Sinon, déclarez-la perdue ou volée.',
  },
  card_lost: {
    title: 'Cette carte a été déclarée perdue',
    message:
      'Rien n’a été prélevé et cette carte ne peut plus servir. Payez avec votre nouvelle carte dès son activation.',
  },
  card_replaced: {
    title: 'C’était votre ancienne carte',
    message:
      'Rien n’a été prélevé. Si le commerçant a votre carte au dossier, donnez-lui la nouvelle.',
  },
  hold: {
    title: 'Retenue de {{amount}}',
    message:
      'Ce montant est réservé jusqu’à ce que le commerçant confirme le total, qui peut varier. Sans confirmation d’ici le {{holdExpiryDate}}, il retourne dans votre portefeuille.',
  },
  merchant_reversal: {
    title: 'Le commerçant a levé la retenue',
    message: 'Rien n’a été prélevé. Le montant de {{amount}} est retourné dans votre portefeuille.',
  },
  hold_expired: {
    title: 'La retenue a expiré',
    message:
      'Le commerçant ne l’a pas confirmée à temps\u00A0: le montant de {{amount}} est retourné dans votre portefeuille. Il pourrait encore vous être facturé.',
  },
  captured_more: {
    title: 'Total supérieur à la retenue de {{authorized}}',
    message:
      'Le commerçant a confirmé {{amount}}, souvent parce qu’un pourboire s’est ajouté. Vous n’avez payé qu’une fois.',
  },
  captured_less: {
    title: 'Moins que la retenue de {{authorized}}',
    message:
      'Le commerçant a confirmé {{amount}} et le reste est retourné dans votre portefeuille. C’est courant à la pompe et à l’hôtel.',
  },
  purchase_refunded: {
    title: 'Remboursement de {{refunded}}',
    message: 'Le commerçant a remis ce montant dans votre portefeuille.',
  },
  purchase_shortfall: {
    title: 'Sunup a couvert {{shortfall}}',
    message:
      'Le total dépassait votre solde. Vos prochaines entrées d’argent remboursent la différence, sans frais ni intérêts.',
  },
  cashback_after_posting: {
    title: 'Donne droit à {{ratePct, number}}\u00A0% de remise',
    message: 'Calculée une fois l’achat confirmé',
  },
  cashback_due: {
    title: 'Remise de {{cashback}} à venir',
    message: 'Offre partenaire de {{ratePct, number}}\u00A0% · arrive le {{cashbackDate}}',
  },
  cashback_credited: {
    title: 'Remise de {{cashback}} reçue',
    message: 'Offre partenaire de {{ratePct, number}}\u00A0% · versée au portefeuille',
  },
  cashback: {
    title: '{{ratePct, number}}\u00A0% de remise sur votre achat',
    message: 'Elle est dans votre portefeuille, à dépenser comme bon vous semble.',
  },
  cashback_return: {
    title: 'L’achat a été remboursé',
    message: 'La remise obtenue sur le montant remboursé a été reprise. Ce ne sont pas des frais.',
  },
  refund: {
    title: 'Remboursement du commerçant',
    message:
      'Le montant de {{amount}} est retourné dans votre portefeuille. L’analyse le soustrait de vos dépenses.',
  },
  dispute_credit: {
    title: 'Nous avons accepté votre signalement',
    message: 'Nous avons versé {{amount}} dans votre portefeuille pour l’opération signalée.',
  },
  dispute_offset: {
    title: 'Le commerçant a remboursé l’achat',
    message:
      'Nous vous avions déjà versé un crédit\u00A0: ce remboursement le remplace. Vous récupérez donc votre argent une seule fois.',
  },
  shortfall_cover: {
    title: 'Nous avons couvert la différence',
    message:
      'Un prélèvement dépassait de {{amount}} votre solde. Vos prochaines entrées d’argent remboursent ce montant, sans frais ni intérêts.',
  },
  shortfall_repayment: {
    title: 'Remboursement du montant couvert',
    message:
      'Un prélèvement avait dépassé votre solde et Sunup avait payé la différence. Il n’y a ni frais ni intérêts.',
  },
  employer_deposit: {
    title: 'Envoyé par votre employeur',
    message: 'Ce montant s’ajoute à votre salaire et ne sera pas déduit de votre paie.',
  },
  wages: {
    title: 'Votre dépôt de paie',
    message: 'Votre salaire de la période, moins les retenues et la paie anticipée, s’il y a lieu.',
  },
  advance: {
    title: 'Une partie de votre paie du {{payday}}',
    message:
      'Vous aviez déjà gagné cet argent. Votre paie habituelle est réduite de {{amount}}, sans frais ni intérêts.',
  },
  etransfer_pending: {
    title: 'En attente du dépôt',
    message:
      'L’argent a quitté votre portefeuille. Il y revient si vous annulez ou si personne ne le dépose dans les {{expiryDays}}\u00A0jours.',
  },
  etransfer_completed: {
    title: 'Virement déposé',
    message: 'L’argent est dans le compte bancaire du destinataire.',
  },
  etransfer_returned: {
    title: 'Ce virement n’a pas été déposé',
    message: 'Le montant de {{amount}} est retourné dans votre portefeuille.',
  },
};
