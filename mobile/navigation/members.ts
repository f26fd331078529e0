export { MemberNavigation } from './MemberNavigation';
