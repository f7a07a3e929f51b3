import { startVendorServer } from '../server/vendorServer';

startVendorServer();
