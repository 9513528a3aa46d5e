import { buildMember, buildUser } from '@/test/factories';
import { buildOwnMember, filterMembers } from './members';

describe('filterMembers', () => {
    const members = ['김순자', '박옥자', 'Lee Hana'].map((displayName) =>
        buildMember({ displayName }),
    );

    it.each([
        ['자', ['김순자', '박옥자']],
        ['김수', ['김순자']],
        ['김ㅅ', ['김순자']],
        ['leeh', ['Lee Hana']],
        ['최', []],
    ])('for "%s" finds %j', (searchText, expectedNames) => {
        const names = filterMembers(members, searchText).map(
            ({ displayName }) => displayName,
        );

        expect(names).toEqual(expectedNames);
    });
});

describe('buildOwnMember', () => {
    it('reports reminding as ok, as the owner sees it', () => {
        const member = buildOwnMember(
            buildUser({ status: 'reminding' }),
            buildMember(),
        );

        expect(member.status).toBe('ok');
    });
});
