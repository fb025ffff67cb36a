import { getServiceUrl, parseStackAddress } from '../shared/stackAddresses';

export const stackAddress = parseStackAddress(window.location.href, 'browserMetro');
export const devServerUrl = getServiceUrl(stackAddress, 'devServer');
