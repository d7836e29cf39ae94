import { closeTestServers } from '../support/testServer';

afterAll(closeTestServers);
