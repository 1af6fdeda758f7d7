import { buildInvitationLink, INVITATION_VALIDITY_DAYS } from '@/domain/auth/invitationCode';
import { VERIFICATION_CODE_VALIDITY_MINUTES } from '@/domain/auth/verificationCode';
import type { Language } from '@/domain/language';

interface MessageContent {
  /** Used by email only. */
  subject: string;
  body: string;
}

interface MessageTemplates {
  buildInvitation(employerName: string, invitationCode: string): MessageContent;
  buildReactivation(employerName: string): MessageContent;
  buildSignUpCode(verificationCode: string): MessageContent;
  buildPasswordResetCode(verificationCode: string): MessageContent;
}

export const messageTemplates: Record<Language, MessageTemplates> = {
  en: {
    buildInvitation: (employerName, invitationCode) => ({
      subject: `${employerName} invited you to Sunup`,
      body: [
        `${employerName} invited you to Sunup: your pay as you earn it, with no fees.`,
        `Your invitation code is ${invitationCode}. It expires in ${INVITATION_VALIDITY_DAYS} days.`,
        `Enter it in the Sunup app, or open this link on your phone: ${buildInvitationLink(invitationCode)}`,
      ].join('\n'),
    }),
    buildReactivation: (employerName) => ({
      subject: 'Welcome back to Sunup',
      body: `${employerName} reactivated your Sunup account. Sign in with your usual password.`,
    }),
    buildSignUpCode: (verificationCode) => ({
      subject: 'Your Sunup code',
      body: `Your Sunup code is ${verificationCode}. It expires in ${VERIFICATION_CODE_VALIDITY_MINUTES} minutes. Never share it, even with your employer or with Sunup.`,
    }),
    buildPasswordResetCode: (verificationCode) => ({
      subject: 'Reset your Sunup password',
      body: `Your Sunup password reset code is ${verificationCode}. It expires in ${VERIFICATION_CODE_VALIDITY_MINUTES} minutes. Never share it. If you did not ask for it, ignore this message.`,
    }),
  },
  fr: {
    buildInvitation: (employerName, invitationCode) => ({
      subject: `${employerName} vous invite à utiliser Sunup`,
      body: [
        `${employerName} vous invite à utiliser Sunup\u00A0: votre paie à mesure que vous la gagnez, sans frais.`,
        `Votre code d’invitation est ${invitationCode}. Il expire dans ${INVITATION_VALIDITY_DAYS} jours.`,
        `Entrez-le dans l’appli Sunup ou ouvrez ce lien sur votre téléphone\u00A0: ${buildInvitationLink(invitationCode)}`,
      ].join('\n'),
    }),
    buildReactivation: (employerName) => ({
      subject: 'Bon retour sur Sunup',
      body: `${employerName} a réactivé votre compte Sunup. Connectez-vous avec votre mot de passe habituel.`,
    }),
    buildSignUpCode: (verificationCode) => ({
      subject: 'Votre code Sunup',
      body: `Votre code Sunup est ${verificationCode}. Il expire dans ${VERIFICATION_CODE_VALIDITY_MINUTES} minutes. Ne le donnez à personne, pas même à votre employeur ni à Sunup.`,
    }),
    buildPasswordResetCode: (verificationCode) => ({
      subject: 'Réinitialisez votre mot de passe Sunup',
      body: `Votre code de réinitialisation Sunup est ${verificationCode}. Il expire dans ${VERIFICATION_CODE_VALIDITY_MINUTES} minutes. Ne le donnez à personne. Si vous ne l’avez pas demandé, ignorez ce message.`,
    }),
  },
};
