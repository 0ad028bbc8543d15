import { LANGUAGES, type Language } from '@standbook/domain';
import type { Request } from 'express';
import { z } from 'zod';
import { PDF_RESPONSE, writeContractPdf } from '../contracts/pdf-response';
import { createJsonParser } from '../http/body-parsers';
import { definePublicRoute } from '../http/route';
import {
  signatureRequestDto,
  signingPageQueryDto,
  tokenParamsDto,
} from './dto/signing.dto';
import { getLinkState, type LinkState } from './link-state';
import { renderSigningPage } from './page/render-page';
import { getLinkPdf, signContract } from './signing.service';

const MAX_SIGNATURE_REQUEST_BYTES = 1024 * 1024;

const PAGE_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  'X-Robots-Tag': 'noindex',
};

const STATUS_BY_LINK_STATE: Record<LinkState['kind'], number> = {
  open: 200,
  signed: 200,
  alreadySigned: 200,
  expired: 410,
  withdrawn: 410,
  unknown: 404,
};

function getBrowserLanguage(request: Request): Language {
  const accepted = request.acceptsLanguages(...LANGUAGES);
  return LANGUAGES.find((language) => language === accepted) ?? 'en';
}

export const SIGNING_ROUTES = [
  definePublicRoute(
    {
      method: 'get',
      path: '/sign/{token}',
      operationId: 'getSigningPage',
      summary:
        'The page that a signing link opens; its status is 404 if the link is unknown, 410 if expired or withdrawn',
      params: tokenParamsDto,
      query: signingPageQueryDto,
      response: {
        status: 200,
        description: 'The page',
        schema: z.string(),
        contentType: 'text/html',
      },
    },
    async ({ context, params: { token }, query, request }) => {
      const state = await getLinkState(context.database, token);
      const page = renderSigningPage(state, {
        token,
        language:
          query.language ?? state.link?.language ?? getBrowserLanguage(request),
        basePath: new URL(`${context.publicUrl}/sign`).pathname,
      });
      return (response) => {
        response
          .status(STATUS_BY_LINK_STATE[state.kind])
          .set(PAGE_HEADERS)
          .send(page);
      };
    },
  ),
  definePublicRoute(
    {
      method: 'get',
      path: '/sign/{token}/contract.pdf',
      operationId: 'downloadLinkPdf',
      summary: 'Get the frozen PDF of a link, or the signed copy after signing',
      params: tokenParamsDto,
      isRateLimited: true,
      response: PDF_RESPONSE,
      errors: ['TOKEN_INVALID'],
    },
    async ({ context, params }) => {
      const { contract, bytes } = await getLinkPdf(context, params.token);
      return writeContractPdf(contract, bytes);
    },
  ),
  definePublicRoute(
    {
      method: 'post',
      path: '/sign/{token}',
      operationId: 'signContract',
      summary: 'Sign the contract of a link, which uses the link up',
      params: tokenParamsDto,
      body: signatureRequestDto,
      bodyParser: createJsonParser(MAX_SIGNATURE_REQUEST_BYTES),
      isRateLimited: true,
      response: { status: 204, description: 'The contract is signed' },
      errors: ['TOKEN_INVALID', 'SIGNATURE_IMAGE_INVALID'],
    },
    ({ context, params, body }) => signContract(context, params.token, body),
  ),
];
