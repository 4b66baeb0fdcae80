import type { CourseColorName } from '@/domain/course';
import type { SlotKind } from '@/domain/timetableSlot';
import type { TopicStatus } from '@/domain/topic';
import type { Weekday } from '@/lib/weekday';

export type SampleCourse = {
  code: string;
  name: string;
  description: string;
  color: CourseColorName;
  daysUntilExam: number | null;
  topics: Record<TopicStatus, string[]>;
  slots: [day: Weekday, startTime: string, endTime: string, room: string, kind: SlotKind][];
  notes: [ageDays: number, title: string, summary: string][];
};

export const SAMPLE_COURSES: SampleCourse[] = [
  {
    code: 'NET101',
    name: 'Networking',
    description: 'How devices find and talk to each other.',
    color: 'blue',
    daysUntilExam: 10,
    topics: {
      completed: ['OSI and TCP/IP models', 'Cables and switches', 'IPv4 addressing'],
      in_progress: ['Subnetting and CIDR', 'Static routing'],
      not_started: ['DNS and DHCP', '802.11 wireless', 'Firewalls'],
    },
    slots: [
      [2, '09:00', '10:30', 'Lab 2', 'lab'],
      [4, '10:00', '12:00', 'A101', 'lecture'],
    ],
    notes: [
      [
        5,
        'Subnetting basics',
        'A /26 leaves six host bits, so 62 usable addresses. Find the block size first, then count upward.\n\n192.168.1.0/26 gives four networks: .0, .64, .128 and .192. The first address names the network and the last one is the broadcast.\n\nFor the exam: practice /27 and /28 without a calculator.',
      ],
      [
        7,
        'Default gateways',
        'Before it sends a packet, the host compares the address with its subnet mask, and sends anything else to the router.',
      ],
      [
        12,
        'Switches and hubs',
        'A switch learns which port each MAC address is on. A hub repeats every frame to every port.',
      ],
      [
        14,
        'The seven layers',
        'Troubleshoot from the bottom: cable, link, address, route, port, application.',
      ],
    ],
  },
  {
    code: 'SEO110',
    name: 'Search Fundamentals',
    description: 'How pages are found, ranked and measured.',
    color: 'orange',
    daysUntilExam: 23,
    topics: {
      completed: [
        'How crawlers work',
        'Search intent',
        'Keyword research',
        'Title tags',
        'On-page SEO',
        'Internal links',
      ],
      in_progress: ['Structured data'],
      not_started: ['Local search', 'Link building', 'Site audits'],
    },
    slots: [
      [2, '08:00', '08:50', 'B204', 'lecture'],
      [4, '13:00', '14:30', 'Lab 3', 'lab'],
    ],
    notes: [
      [
        6,
        'Keyword research',
        'Group queries by intent before looking at volume. One page answers one intent.',
      ],
      [
        13,
        'Crawling and indexing',
        'robots.txt controls crawling, not indexing. Use noindex to keep a page out of the results.',
      ],
    ],
  },
  {
    code: 'WEB120',
    name: 'Web Development',
    description: 'Building and publishing accessible sites.',
    color: 'violet',
    daysUntilExam: 30,
    topics: {
      completed: ['Semantic HTML', 'Forms', 'Selectors', 'The box model', 'Flexbox'],
      in_progress: ['CSS grid', 'Responsive images'],
      not_started: ['The DOM', 'Events', 'Fetching data', 'Accessibility', 'Deployment'],
    },
    slots: [
      [2, '13:00', '15:00', 'Lab 1', 'lab'],
      [5, '08:30', '10:00', 'A102', 'lecture'],
    ],
    notes: [
      [
        4,
        'Flexbox or grid',
        'Flexbox lays out one row or column from its content. Grid starts from the tracks.',
      ],
      [
        11,
        'Deploying the class site',
        'Put the site behind HTTPS, keep the database in a private subnet and open only port 443 on the web server.',
      ],
    ],
  },
  {
    code: 'DBS130',
    name: 'Databases',
    description: '',
    color: 'teal',
    daysUntilExam: 35,
    topics: {
      completed: ['Tables and keys', 'SELECT', 'Filtering rows', 'Aggregates'],
      in_progress: ['Joins'],
      not_started: [
        'Subqueries',
        'Normal forms',
        'Indexes',
        'Transactions',
        'Views',
        'Permissions',
        'Backups',
      ],
    },
    slots: [
      [1, '09:00', '11:00', 'A101', 'lecture'],
      [5, '11:00', '13:00', 'Lab 1', 'lab'],
    ],
    notes: [
      [
        1,
        'Inner and outer joins',
        'A left join keeps every row of the first table and fills the gaps with NULL.',
      ],
    ],
  },
  {
    code: 'ANA140',
    name: 'Web Analytics',
    description: '',
    color: 'rose',
    daysUntilExam: null,
    topics: { completed: [], in_progress: [], not_started: [] },
    slots: [
      [1, '10:30', '12:00', 'B110', 'other'],
      [5, '14:00', '15:30', 'B110', 'lecture'],
    ],
    notes: [],
  },
];
