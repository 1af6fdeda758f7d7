import type { errors as english } from '@/locales/en/errors';
import type { Translation } from '@/locales/translation';

const unexpected = 'Un problème est survenu et rien n’a changé. Veuillez réessayer.';

export const errors: Translation<typeof english> = {
  byCode: {
    invalid_request: 'Un renseignement est incorrect. Vérifiez-le et réessayez.',
    unauthenticated: 'Votre session a pris fin. Reconnectez-vous pour continuer.',
    permission_denied:
      'Ce compte n’a pas accès à l’appli Sunup. Connectez-vous avec votre compte de membre.',
    rate_limited: 'Il y a eu trop d’essais pour le moment.',
    provider_unavailable: 'Un de nos partenaires ne répond pas. Réessayez dans quelques minutes.',
    unavailable: 'Impossible de joindre Sunup. Vérifiez votre connexion et réessayez.',
    idempotency_conflict: unexpected,
    request_cancelled: 'La demande n’a pas abouti et rien n’a changé. Vous pouvez réessayer.',

    invitation_invalid:
      'Nous ne reconnaissons pas ce code. Vérifiez-le ou demandez-en un nouveau à votre employeur.',
    invitation_expired: 'Cette invitation a expiré. Demandez-en une nouvelle à votre employeur.',
    agreement_inactive:
      'Votre employeur n’offre pas Sunup en ce moment. Informez-vous auprès de votre gestionnaire.',
    contact_mismatch:
      'Utilisez le numéro de cellulaire ou le courriel auquel l’invitation a été envoyée.',
    contact_in_use: 'Un compte existe déjà pour ce numéro ou ce courriel. Connectez-vous.',
    verification_code_invalid: 'Ce code est incorrect.',
    verification_code_expired: 'Ce code a expiré. Demandez-en un nouveau.',
    too_many_attempts: 'Il y a eu trop d’essais pour ce code. Demandez-en un nouveau.',
    credentials_invalid: 'Le numéro, le courriel ou le mot de passe est incorrect.',
    recent_sign_in_required: 'Par sécurité, entrez de nouveau votre mot de passe.',
    member_not_found: 'Aucun membre Sunup n’a ce numéro ou ce courriel.',
    member_inactive:
      'La paie anticipée a pris fin avec votre emploi. Vous pouvez toujours dépenser et envoyer votre solde.',
    account_not_empty: 'Votre compte a encore un solde ou un montant à recevoir.',

    activation_code_invalid: 'Ce code ne correspond pas à votre carte.',
    activation_locked: 'L’activation est suspendue après cinq codes incorrects.',
    card_state_invalid: 'L’état de votre carte a changé. Vérifiez-le et réessayez.',

    amount_below_minimum: 'Le montant minimal est de {{minimum}}.',
    amount_exceeds_available: 'Vous pouvez obtenir jusqu’à {{available}} pour le moment.',
    pay_period_changed:
      'Une nouvelle période de paie a commencé. Vérifiez le montant et le jour de paie, puis réessayez.',

    insufficient_funds: 'Vous n’avez que {{available}}.',
    self_transfer: 'C’est votre propre compte. Choisissez une autre personne.',
    daily_limit_exceeded:
      'Ce montant dépasse votre limite quotidienne. Vous pouvez encore envoyer {{available}} aujourd’hui.',
    monthly_limit_exceeded:
      'Ce montant dépasse votre limite mensuelle. Vous pouvez encore envoyer {{available}} ce mois-ci.',
    transfer_not_found: 'Ce virement est introuvable.',
    transfer_final: 'Il est trop tard pour annuler ce virement.',

    transaction_not_found: 'Cette opération est introuvable.',
    dispute_not_allowed:
      'Cette opération ne peut pas être signalée. Écrivez-nous si quelque chose cloche.',

    pay_period_invalid: unexpected,
    pay_period_not_started: unexpected,
    pay_period_settled: unexpected,
    net_pay_missing: unexpected,
    employer_not_found: unexpected,
    external_id_conflict: unexpected,
    shift_in_future: unexpected,
    shift_already_paid: unexpected,
    dispute_not_found: unexpected,
    dispute_final: unexpected,
  },
  attemptsRemaining_one: 'Il reste {{count}}\u00A0essai.',
  attemptsRemaining_other: 'Il reste {{count}}\u00A0essais.',
  retryAt: 'Réessayez après {{time}}.',
};
