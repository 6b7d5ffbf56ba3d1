export { InvitationScreen as default } from '@/features/members/invitation-screen';
