import { testFixtures } from '../support/fixtures/suite';

testFixtures('sqlite');
